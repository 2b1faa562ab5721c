import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import {
    CONTROL_OF_TYPE,
    HAZARD_TYPES,
} from '@farbeam/functions/shared/hazard.js';
import { uniq } from 'es-toolkit';

export const SITE_M = 50;

/** The sightings that stand within 50 m of the first one or of each other, nearest first. */
export function gatherSite(first, sightings) {
    const site = new Set([first]);

    for (const member of site) {
        for (const other of sightings) {
            if (
                Math.abs(other.distanceM - member.distanceM) <= SITE_M &&
                metresBetween(member.hazard, other.hazard) <= SITE_M
            ) {
                site.add(other);
            }
        }
    }

    return [...site].sort((a, b) => a.distanceM - b.distanceM);
}

/** What one phrase or one card says of the hazards at a site. */
export function summariseSite(hazards) {
    const [type, ...otherTypes] = HAZARD_TYPES.filter((each) =>
        hazards.some((hazard) => hazard.type === each),
    );
    const limits = hazards.flatMap((hazard) => hazard.speedLimit ?? []);
    const named = [type, ...otherTypes].map((each) => CONTROL_OF_TYPE[each]);

    return {
        controls: uniq(hazards.flatMap((hazard) => hazard.controls)).filter(
            (control) => !named.includes(control),
        ),
        lanes: uniq(hazards.flatMap((hazard) => hazard.lanes ?? [])).sort(
            (a, b) => a - b,
        ),
        limitKmh: limits.length > 0 ? Math.min(...limits) : null,
        otherTypes,
        type,
    };
}
