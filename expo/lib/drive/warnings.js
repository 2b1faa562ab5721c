import {
    boundsAround,
    boundsContain,
} from '@farbeam/functions/shared/geometry.js';
import { hasExpired } from '@farbeam/functions/shared/hazard.js';
import { findApproach, updateApproaches } from './approaches.js';
import { appliesToHeading, reachM, sight, warnDistanceM } from './relevance.js';
import { gatherSite, SITE_M } from './sites.js';

export const NO_WARNINGS = { approaches: [], limit: null, upcoming: null };

const SECOND_ALERT_M = 100;

function sightAhead({ hazards, position, settings }) {
    if (position.heading === null) return [];

    const bounds = boundsAround(position, reachM(settings));
    const sightings = [];

    for (const hazard of hazards) {
        if (
            !boundsContain(bounds, hazard.lat, hazard.lon) ||
            !appliesToHeading(hazard, position.heading)
        ) {
            continue;
        }

        const sighting = sight(position, hazard);

        if (
            sighting.isAhead &&
            sighting.distanceM < reachM(settings) &&
            !hasExpired(hazard, position.t)
        ) {
            sightings.push(sighting);
        }
    }

    return sightings.sort((a, b) => a.distanceM - b.distanceM);
}

function siteAround(first, sightings) {
    return {
        distanceM: first.distanceM,
        hazards: gatherSite(first, sightings).map(({ hazard }) => hazard),
    };
}

function announceNewSites({ ahead, approaches, relevant }) {
    const announcements = [];
    const isNew = ({ hazard }) => !findApproach(approaches, hazard);

    for (const sighting of relevant) {
        if (!isNew(sighting)) continue;

        const site = siteAround(sighting, ahead.filter(isNew));

        approaches.push(
            ...site.hazards.map((hazard) => ({
                announcedAtM: site.distanceM,
                hasAlerted: false,
                hasPassed: false,
                hazard,
            })),
        );
        announcements.push({ ...site, stage: 'approach' });
    }

    return announcements;
}

function alertIfTooFast({ ahead, approaches, relevant }, speedKmh) {
    const trigger = relevant.find(
        ({ distanceM, hazard }) =>
            distanceM <= SECOND_ALERT_M &&
            hazard.speedLimit &&
            speedKmh > hazard.speedLimit &&
            !findApproach(approaches, hazard).hasAlerted,
    );

    if (!trigger) return [];

    const site = siteAround(trigger, ahead);

    approaches.forEach((approach, index) => {
        if (site.hazards.some(({ id }) => id === approach.hazard.id)) {
            approaches[index] = { ...approach, hasAlerted: true };
        }
    });

    return [
        { ...site, limitKmh: trigger.hazard.speedLimit, stage: 'overspeed' },
    ];
}

// An announced hazard stays on the card when braking shortens the warning distance, and over the last
// metres, where one at the roadside leaves the cone.
function findUpcoming({ ahead, approaches, relevant }) {
    const first = ahead.find(
        (sighting) =>
            sighting === relevant[0] ||
            ((sighting.isInCone || sighting.distanceM <= SITE_M) &&
                findApproach(approaches, sighting.hazard)),
    );

    return first ? siteAround(first, ahead) : null;
}

/** Decides, for one believed position, what to announce, which hazard to show and which limit applies. */
export function stepWarnings(warnings, input) {
    const { isLive, position, settings } = input;
    const ahead = sightAhead(input);
    const withinM = warnDistanceM(position.speedKmh, settings);
    const view = {
        ahead,
        approaches: updateApproaches(warnings.approaches, input),
        relevant: ahead.filter(
            ({ distanceM, isInCone }) => isInCone && distanceM <= withinM,
        ),
    };
    const announcements = isLive
        ? [
              ...announceNewSites(view),
              ...alertIfTooFast(view, position.speedKmh),
          ]
        : [];
    const limiting = view.relevant.find(
        ({ hazard }) => hazard.speedLimit,
    )?.hazard;

    return {
        announcements,
        warnings: {
            approaches: view.approaches,
            limit: limiting
                ? { hazardId: limiting.id, kmh: limiting.speedLimit }
                : null,
            upcoming: findUpcoming(view),
        },
    };
}
