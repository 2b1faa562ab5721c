import { toIso } from '@farbeam/functions/shared/time.js';
import { groupBy, uniq } from 'es-toolkit';
import { advanceOdometer, startOdometer } from '../drive/odometer.js';
import { followsStretch } from '../drive/silences.js';
import { findSpeeding } from '../drive/speeding.js';

export const SHORTEST_TRIP_M = 200;

function withLimits(points, limitRecords, silences) {
    let current = -1;

    return points.map(({ heading, lat, link, lon, speed, t }) => {
        while (limitRecords[current + 1]?.t <= t) current += 1;

        const point = {
            heading,
            lat,
            limit: limitRecords[current]?.limit ?? null,
            link,
            lon,
            speed,
            t,
        };

        if (
            point.limit &&
            silences.some(
                (silence) =>
                    silence.hazard.id === point.limit.hazardId &&
                    followsStretch(silence, point),
            )
        ) {
            point.limit = null;
        }

        return point;
    });
}

function toSpeedingEvent({ first, last, peak }, index, tripId) {
    return {
        id: `${index.toString(16).padStart(4, '0')}${tripId.slice(4)}`,
        tripId,
        startedAt: toIso(first.t),
        durationS: Math.round((last.t - first.t) / 1000),
        maxSpeedKmh: peak.speed,
        limitKmh: peak.limit.kmh,
        lat: first.lat,
        lon: first.lon,
        hazardId: peak.limit.hazardId,
    };
}

/** A trip's records as `{summary, points, speedingEvents, warnings}`, or null if they hold no point. */
export function buildTrip(id, records, { isRecording = false, silences }) {
    const {
        end = [],
        limit = [],
        point = [],
        warning = [],
    } = groupBy(records, ({ kind }) => kind);
    const endAt = end[0]?.t ?? Infinity;
    const points = withLimits(
        point.filter(({ t }) => t <= endAt),
        limit,
        silences,
    );

    if (points.length === 0) return null;

    points[0].link = 'step';

    const speedingEvents = findSpeeding(points).map((stretch, index) =>
        toSpeedingEvent(stretch, index, id),
    );

    return {
        points,
        speedingEvents,
        summary: {
            id,
            startedAt: toIso(points[0].t),
            endedAt: toIso(points.at(-1).t),
            distanceM: Math.round(
                points.reduce(advanceOdometer, startOdometer(points[0])).totalM,
            ),
            maxSpeedKmh: points.reduce(
                (most, { speed }) => Math.max(most, speed),
                0,
            ),
            speedingCount: speedingEvents.length,
            speedingHazardIds: uniq(
                speedingEvents.map(({ hazardId }) => hazardId),
            ),
            wasCutOff: end.length === 0 && !isRecording,
        },
        warnings: warning.map(({ hazards, t }) => ({ hazards, t })),
    };
}

export function tripDurationS({ endedAt, startedAt }) {
    return (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
}
