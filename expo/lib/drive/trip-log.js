// Decides when trips begin and end, and what goes into them, as records:
// `start`, `point`, `limit`, `warning` and `end`, each with its time `t`.
import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { MOVING_KMH, speedBetween, STANDING_BELOW_KMH } from './motion.js';
import { STRIDE_M } from './odometer.js';

const START_AFTER_MS = 20_000;
const LEAVING_M = 20;
const LEAVING_MS = 6000;
const END_STANDING_MS = 5 * MINUTE_MS;
const END_WITHOUT_FIX_MS = 30 * MINUTE_MS;

export const IDLE_LOG = {
    isOpen: false,
    lastPointAt: null,
    leavingSince: null,
    limitKey: '',
    runUp: [],
    stoppedAt: null,
};

function notedHazard({ id, lat, lon, source, speedLimit, type }) {
    return { id, lat, lon, source, speedLimit, type };
}

function note(log, { announcements, limit, points, settings }) {
    const { t } = points.at(-1);
    const { toleranceKmh } = settings;
    const limitKey = limit
        ? `${limit.hazardId} ${limit.kmh} ${toleranceKmh}`
        : '';
    const records = points.map(({ heading, lat, link, lon, speedKmh, t }) => ({
        heading,
        kind: 'point',
        lat,
        link,
        lon,
        speed: speedKmh,
        t,
    }));

    if (limitKey !== log.limitKey) {
        records.push({
            kind: 'limit',
            limit: limit && { ...limit, toleranceKmh },
            t,
        });
    }

    for (const { hazards, stage } of announcements) {
        if (stage === 'approach') {
            records.push({
                hazards: hazards.map(notedHazard),
                kind: 'warning',
                t,
            });
        }
    }

    return { log: { ...log, lastPointAt: t, limitKey }, records };
}

// A parked car's position strays now and then, so a stop ends only after some seconds on the move.
function followStop({ leavingSince, stoppedAt }, position) {
    if (stoppedAt) {
        const awayM = metresBetween(stoppedAt, position);
        const since = leavingSince ?? position.t;

        if (position.speedKmh < MOVING_KMH && awayM < STRIDE_M) {
            return { leavingSince: null, stoppedAt };
        }
        if (position.t - since < LEAVING_MS || awayM < LEAVING_M) {
            return { leavingSince: since, stoppedAt };
        }
    }

    return {
        leavingSince: null,
        stoppedAt: position.speedKmh < STANDING_BELOW_KMH ? position : null,
    };
}

function stepRunUp(log, input) {
    const position = input.points.at(-1);

    if (!input.settings.autoTrip || position.speedKmh < MOVING_KMH) {
        return { log: IDLE_LOG, records: [] };
    }

    const { link } = input.points[0];
    const isUnbroken =
        link === 'step' ||
        (link !== 'jump' &&
            speedBetween(input.previous, position) >= MOVING_KMH);
    const noted = note(isUnbroken ? log : IDLE_LOG, input);
    const runUp = [...noted.log.runUp, ...noted.records];

    if (position.t - runUp[0].t < START_AFTER_MS) {
        return { log: { ...noted.log, runUp }, records: [] };
    }

    return {
        log: { ...noted.log, isOpen: true, runUp: [] },
        records: [{ kind: 'start', t: runUp[0].t }, ...runUp],
    };
}

export function openLog(log, nowMs) {
    return log.isOpen
        ? { log, records: [] }
        : {
              log: { ...IDLE_LOG, isOpen: true, lastPointAt: nowMs },
              records: [{ kind: 'start', t: nowMs }],
          };
}

export function closeLog(log) {
    return {
        log: IDLE_LOG,
        records: log.isOpen
            ? [{ kind: 'end', t: log.stoppedAt?.t ?? log.lastPointAt }]
            : [],
    };
}

/** Ends a trip whose time has run out. One that the driver started outlasts any stop. */
export function expireLog(log, nowMs, settings) {
    const hasParked =
        settings.autoTrip &&
        log.stoppedAt &&
        log.leavingSince === null &&
        nowMs - log.stoppedAt.t >= END_STANDING_MS;

    return log.isOpen &&
        (hasParked || nowMs - log.lastPointAt >= END_WITHOUT_FIX_MS)
        ? closeLog(log)
        : { log, records: [] };
}

export function stepLog(previousLog, input) {
    const position = input.points.at(-1);
    const expired = expireLog(previousLog, position.t, input.settings);

    if (expired.log.isOpen) {
        return note(
            { ...previousLog, ...followStop(previousLog, position) },
            input,
        );
    }

    const { log, records } = stepRunUp(expired.log, input);

    return { log, records: [...expired.records, ...records] };
}
