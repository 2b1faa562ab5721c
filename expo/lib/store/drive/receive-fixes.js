import { boundsContain } from '@farbeam/functions/shared/geometry.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { stepClock, stepDrive } from '../../drive/drive-step.js';
import { timeFixes } from '../../drive/fix-timing.js';
import { reachM } from '../../drive/relevance.js';
import { selectLiveReports } from '../community/live-slice.js';
import { selectObjects } from '../objects/objects-slice.js';
import { applyStep } from './apply-step.js';
import { driveChanged } from './drive-slice.js';

// Runs again only when the surroundings move on or one of the lists changes.
const mergeHazards = lruMemoize(
    ({ bounds, hazards }, objects, reports, enabledTypes) =>
        [...hazards, ...objects, ...reports].filter(
            ({ lat, lon, type }) =>
                boundsContain(bounds, lat, lon) && enabledTypes.includes(type),
        ),
);

/** One delivery from the location service. */
export function receiveFixes(delivered) {
    return async (dispatch, getState, { clock, packLookup }) => {
        if (delivered.length === 0 || getState().drive.gps === 'off') return;

        const nowMs = clock.now();

        dispatch(applyStep(stepClock(getState().drive.engine, nowMs)));

        const { engine, gps } = getState().drive;
        const { fixes, timing } = timeFixes(engine.timing, delivered, {
            nowMs,
            sinceMs: engine.sinceMs,
        });

        if (timing !== engine.timing || gps !== 'on') {
            dispatch(
                driveChanged({ engine: { ...engine, timing }, gps: 'on' }),
            );
        }

        for (const fix of fixes) {
            const surroundings = await packLookup.around(
                fix,
                reachM(getState().settings),
            );
            const state = getState();
            const { drive, settings, silences } = state;

            if (drive.gps === 'off') return;

            const hazards = mergeHazards(
                surroundings,
                selectObjects(state),
                selectLiveReports(state),
                settings.enabledTypes,
            );

            dispatch(
                applyStep(
                    stepDrive(drive.engine, fix, {
                        hazards,
                        reopenedAt: drive.reopenedAt,
                        settings,
                        silences,
                    }),
                ),
            );
        }
    };
}
