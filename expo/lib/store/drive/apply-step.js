import { keepRecords } from '../trips/keep-records.js';
import { announce } from './announce.js';
import { driveChanged } from './drive-slice.js';

/** Carries out what a pure step decided: one dispatch, then speech, then the trip log. */
export function applyStep({ announcements, records, state }) {
    return (dispatch, getState) => {
        if (state !== getState().drive.engine) {
            dispatch(driveChanged({ engine: state }));
        }

        for (const announcement of announcements) {
            dispatch(announce(announcement));
        }

        if (records.length > 0) dispatch(keepRecords(records));
    };
}
