import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import {
    isSameSighting,
    SAME_SPOT_M,
} from '@farbeam/functions/shared/report.js';
import { HOUR_MS } from '@farbeam/functions/shared/time.js';
import { findApproach } from '../../drive/approaches.js';
import { driveChanged } from '../drive/drive-slice.js';
import { selectOwnReports } from './outbox-slice.js';

/** Counts as announced those `hazards` that the driver reported from where the car still is. They warn next time. */
export function spareReporter(hazards) {
    return (dispatch, getState, { clock }) => {
        const { engine } = getState().drive;
        const { position } = engine.track;
        const { approaches } = engine.warnings;

        if (!position) return;

        const madeHere = selectOwnReports(getState()).filter(
            ({ body, queuedAt }) =>
                clock.now() - queuedAt < HOUR_MS &&
                metresBetween(position, body) <= SAME_SPOT_M,
        );
        const spared = hazards
            .filter(
                (hazard) =>
                    madeHere.some(({ body }) => isSameSighting(body, hazard)) &&
                    !findApproach(approaches, hazard),
            )
            .map((hazard) => ({
                announcedAtM: SAME_SPOT_M,
                hasAlerted: false,
                hasPassed: false,
                hazard,
            }));

        if (spared.length === 0) return;

        const warnings = {
            ...engine.warnings,
            approaches: [...approaches, ...spared],
        };

        dispatch(driveChanged({ engine: { ...engine, warnings } }));
    };
}
