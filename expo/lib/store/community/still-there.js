import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { createSlice } from '@reduxjs/toolkit';
import { sight } from '../../drive/relevance.js';
import { selectIsStanding, selectPosition } from '../drive/drive-selectors.js';
import { selectLiveReports } from './live-slice.js';
import { selectCanVote } from './outbox-thunks.js';

const ASK_WITHIN_MS = 10 * MINUTE_MS;

const passedReportSlice = createSlice({
    // The last report passed that the driver could vote on: `{hazardId, passedAt}`.
    initialState: null,
    name: 'passedReport',
    reducers: {
        questionEnded: (passed, { payload: hazardId }) =>
            passed?.hazardId === hazardId ? null : passed,
        reportPassed: (passed, { payload }) => payload,
    },
});

const { questionEnded, reportPassed } = passedReportSlice.actions;

/** The report to ask "Still there?" about now, or null. */
export function selectReportInQuestion(state) {
    const { passedReport } = state;

    if (
        !passedReport ||
        !selectIsStanding(state) ||
        selectPosition(state).t - passedReport.passedAt > ASK_WITHIN_MS ||
        !selectCanVote(state, passedReport.hazardId)
    ) {
        return null;
    }

    return (
        selectLiveReports(state).find(
            ({ id }) => id === passedReport.hazardId,
        ) ?? null
    );
}

function selectIdJustPassed({ drive }) {
    const { track, warnings } = drive.engine;

    return warnings.approaches.findLast(
        ({ hasPassed, hazard }) =>
            hasPassed &&
            hazard.source === 'community' &&
            track.position &&
            !sight(track.position, hazard).isAhead,
    )?.hazard.id;
}

function notePassing(hazardId) {
    return (dispatch, getState, { clock }) => {
        if (hazardId && selectCanVote(getState(), hazardId)) {
            dispatch(reportPassed({ hazardId, passedAt: clock.now() }));
        }
    };
}

function askOnlyOnce(hazardId, previousId) {
    return (dispatch) => previousId && dispatch(questionEnded(previousId));
}

export const stillThereFeature = {
    reactions: [
        { run: notePassing, select: selectIdJustPassed },
        {
            run: askOnlyOnce,
            select: (state) => selectReportInQuestion(state)?.id,
        },
    ],
    slices: [passedReportSlice],
};
