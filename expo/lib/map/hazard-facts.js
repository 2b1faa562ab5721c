import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { CONTROL_OF_TYPE } from '@farbeam/functions/shared/hazard.js';
import { compact, pickBy, uniq } from 'es-toolkit';
import { formatLanes } from '../i18n/hazard-words.js';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

export function nameHeading(t, degrees) {
    return t(
        `map:compass.${COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length]}`,
    );
}

export function formatPlace({ lat, lon }) {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function controlsOf({ controls, type }) {
    return uniq(compact([CONTROL_OF_TYPE[type], ...controls]));
}

function describeDirection(t, { bothDirections, direction }) {
    if (bothDirections) return t('map:facts.bothDirections');
    if (direction === null) return t('map:facts.anyDirection');

    return `${nameHeading(t, direction)}, ${Math.round(direction) % 360}°`;
}

/** What Hazard Detail says of a hazard, by the name of each fact, in the order shown. */
export function hazardFacts(hazard, { formats, nowMs, t }) {
    const { createdAt, expiresAt, lanes, sectionEnd, speedLimit, updatedAt } =
        hazard;
    const age = (time) => time && formats.ago(nowMs - Date.parse(time));

    return pickBy(
        {
            limit: speedLimit
                ? formats.speed(speedLimit)
                : t('map:facts.noLimit'),
            direction: describeDirection(t, hazard),
            lanes: lanes?.length ? formatLanes(lanes) : t('map:facts.allLanes'),
            section:
                sectionEnd &&
                formats.distance(metresBetween(hazard, sectionEnd)),
            added: age(createdAt),
            updated: age(updatedAt) !== age(createdAt) && age(updatedAt),
            expires: expiresAt && formats.dateTime(expiresAt),
        },
        Boolean,
    );
}
