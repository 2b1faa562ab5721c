import {
    REPORT_EVERY_MS,
    VOTE_COUNTS,
} from '@farbeam/functions/shared/report.js';
import { isWithin, toIso } from '@farbeam/functions/shared/time.js';
import {
    selectCurrentCountry,
    selectPosition,
} from '../drive/drive-selectors.js';
import { selectIsSignedIn, selectUid } from './account-slice.js';
import { selectAreReportsOff, selectServerAheadMs } from './live-slice.js';
import {
    itemQueued,
    selectIsOwnReport,
    selectOwnReports,
    selectOwnVote,
} from './outbox-slice.js';

function enqueue(kind, buildFields) {
    return (dispatch, getState, { clock, outboxSender, randomId }) => {
        const id = randomId();

        dispatch(
            itemQueued({
                ...buildFields(id),
                id,
                kind,
                queuedAt: clock.now(),
                uid: selectUid(getState()),
            }),
        );
        outboxSender.sendIfDue();

        return id;
    };
}

/** The code of what keeps the driver from reporting here, or null. */
export function selectReportObstacle(state) {
    const country = selectCurrentCountry(state);

    if (selectAreReportsOff(state, country)) return 'reports-off';
    if (!selectIsSignedIn(state)) return 'unauthenticated';
    if (!selectPosition(state)) return 'no-position';

    return country ? null : 'uncovered';
}

/** Reports from where the car is. Gives `{itemId}`, or `{refusal}` with the code of the reason. */
export function report(type) {
    return (dispatch, getState, { clock }) => {
        const state = getState();
        const isTooSoon = isWithin(
            clock.now(),
            selectOwnReports(state).at(-1)?.queuedAt,
            REPORT_EVERY_MS,
        );
        const refusal =
            selectReportObstacle(state) ?? (isTooSoon && 'one-a-minute');

        if (refusal) return { refusal };

        const { heading, lat, lon } = selectPosition(state);
        const createdAt = toIso(clock.now() + selectServerAheadMs(state));

        return {
            itemId: dispatch(
                enqueue('report', (id) => ({
                    body: { id, type, lat, lon, heading, createdAt },
                })),
            ),
        };
    };
}

export function selectCanVote(state, hazardId) {
    return (
        selectIsSignedIn(state) &&
        !selectIsOwnReport(state, hazardId) &&
        !selectOwnVote(state, hazardId)
    );
}

export function vote(hazard, value) {
    return (dispatch, getState) =>
        selectCanVote(getState(), hazard.id) &&
        dispatch(
            enqueue('vote', () => ({
                body: { hazardId: hazard.id, value },
                // Lets the count include this vote before the next poll does.
                countBefore: hazard[VOTE_COUNTS[value]],
                hazardType: hazard.type,
            })),
        );
}

export function sendFeedback(feedback) {
    return enqueue('feedback', (id) => ({ body: { ...feedback, id } }));
}
