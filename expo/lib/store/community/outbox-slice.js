import { createSlice, lruMemoize } from '@reduxjs/toolkit';
import { selectUid } from './account-slice.js';

const SETTLED_ITEMS_KEPT = 100;

/**
 * Reports, votes and feedback, oldest first: `{id, kind, body, uid, queuedAt, syncState}`. Once settled an item has
 * `settledAt`, with `errorCode` if it was rejected and `hazardId` if it is a report that was accepted.
 */
export const outboxSlice = createSlice({
    initialState: [],
    name: 'outbox',
    reducers: {
        accountForgotten: (items, { payload: uid }) =>
            items.filter((item) => item.uid !== uid),
        itemQueued(items, { payload }) {
            const stale = items
                .filter((item) => item.syncState !== 'queued')
                .slice(0, -SETTLED_ITEMS_KEPT);

            return [
                ...items.filter((item) => !stale.includes(item)),
                { ...payload, syncState: 'queued' },
            ];
        },
        itemSettled: (items, { payload }) =>
            items.map((item) =>
                item.id === payload.id ? { ...item, ...payload } : item,
            ),
        outboxRestored: (items, { payload }) => [...payload, ...items],
    },
});

export const { accountForgotten, itemQueued, itemSettled, outboxRestored } =
    outboxSlice.actions;

const itemsOf = lruMemoize((items, uid) =>
    items.filter((item) => item.uid === null || item.uid === uid),
);
const queuedAmong = lruMemoize((items) =>
    items.filter((item) => item.syncState === 'queued'),
);

/** What the present driver may see and send. Another account's items wait, out of sight, for it to return. */
export function selectOwnItems(state) {
    return itemsOf(state.outbox, selectUid(state));
}

export function selectQueuedItems(state) {
    return queuedAmong(selectOwnItems(state));
}

/** The driver's reports, but for those that were rejected. */
export function selectOwnReports(state) {
    return selectOwnItems(state).filter(
        (item) => item.kind === 'report' && item.syncState !== 'rejected',
    );
}

export function selectItem(state, id) {
    return state.outbox.find((item) => item.id === id) ?? null;
}

export function selectIsOwnReport(state, hazardId) {
    return selectOwnReports(state).some((item) => item.hazardId === hazardId);
}

export function selectOwnVote(state, hazardId) {
    return (
        selectOwnItems(state).find(
            (item) => item.kind === 'vote' && item.body.hazardId === hazardId,
        ) ?? null
    );
}
