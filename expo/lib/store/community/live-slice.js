import { hasExpired } from '@farbeam/functions/shared/hazard.js';
import { toIso } from '@farbeam/functions/shared/time.js';
import { createSlice, lruMemoize, original } from '@reduxjs/toolkit';
import { isEqual, sortBy, union, without } from 'es-toolkit';

export const liveSlice = createSlice({
    // The times in `reports` are the server's, whose clock is `serverAheadMs` ahead of the phone's.
    initialState: { countriesOff: [], reports: [], serverAheadMs: 0 },
    name: 'live',
    reducers: {
        liveRestored: (live, { payload }) => payload,
        pollAnswered(draft, { payload }) {
            const {
                country,
                isWhole,
                removedIds,
                reports,
                reportsOff,
                serverAheadMs,
            } = payload;
            const live = original(draft);
            const outdatedIds = new Set([
                ...removedIds,
                ...reports.map(({ id }) => id),
            ]);
            const kept = live.reports.filter(
                (report) =>
                    !outdatedIds.has(report.id) &&
                    !(isWhole && report.country === country),
            );
            const next = {
                countriesOff: reportsOff
                    ? union(live.countriesOff, [country])
                    : without(live.countriesOff, country),
                reports: sortBy([...kept, ...reports], ['id']),
                serverAheadMs,
            };

            // A poll that brings nothing new must neither redraw the map nor write the file.
            for (const key of Object.keys(next)) {
                if (!isEqual(next[key], live[key])) draft[key] = next[key];
            }
        },
        reportsExpired(live, { payload: nowMs }) {
            live.reports = live.reports.filter(
                (report) => !hasExpired(report, nowMs + live.serverAheadMs),
            );
        },
    },
});

export const { liveRestored, pollAnswered, reportsExpired } = liveSlice.actions;

const onPhoneClock = lruMemoize((reports, serverAheadMs) => {
    if (serverAheadMs === 0 || reports.length === 0) return reports;

    const shift = (iso) => iso && toIso(Date.parse(iso) - serverAheadMs);

    return reports.map((report) => ({
        ...report,
        createdAt: shift(report.createdAt),
        updatedAt: shift(report.updatedAt),
        expiresAt: shift(report.expiresAt),
    }));
});

const firstExpiryMs = lruMemoize((reports) =>
    reports.reduce(
        (first, { expiresAt }) => Math.min(first, Date.parse(expiresAt)),
        Infinity,
    ),
);

/** The community's reports as Hazards, with their times on the phone's clock, however wrong that is. */
export function selectLiveReports({ live }) {
    return onPhoneClock(live.reports, live.serverAheadMs);
}

export function selectNextExpiryMs(state) {
    return firstExpiryMs(selectLiveReports(state));
}

export function selectServerAheadMs(state) {
    return state.live.serverAheadMs;
}

export function selectAreReportsOff(state, country) {
    return state.live.countriesOff.includes(country);
}
