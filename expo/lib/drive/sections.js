import {
    bearingTo,
    degreesApart,
    metresBetween,
    nearestOnSegment,
} from '@farbeam/functions/shared/geometry.js';
import { clamp } from 'es-toolkit';
import { advanceOdometer, startOdometer } from './odometer.js';
import { appliesToHeading } from './relevance.js';

const ENTRY_GATE_M = 35;
const EXIT_GATE_M = 80;
// In a chain of sections, the next entry may be mapped a little before this one's end.
const CHAINED_WITHIN_M = 200;
// The straight line across a tunnel misses a gate on its bend by up to this share of its length.
const GAP_GATE_SHARE = 0.15;
// A section knows only its two ends, so leaving the road shows as driving without getting nearer.
const STRAYED_SHARE = 0.25;
const STRAYED_RANGE_M = [500, 3000];
const JITTER_M = 20;
const SETTLED_AFTER_MS = 8000;
const WIDEST_ENTRY_DEGREES = 100;

/** Where and when the car went through a gate between two fixes, or null. */
function crossing(gate, previous, position, widthM) {
    const { distanceM, share } = nearestOnSegment(previous, position, gate);

    if (distanceM > widthM || share === 1) return null;

    const between = (field) =>
        previous[field] + share * (position[field] - previous[field]);

    return { lat: between('lat'), lon: between('lon'), t: between('t') };
}

function leadsInto(hazard, heading) {
    const hasOwnDirection = hazard.direction !== null && !hazard.bothDirections;

    return hasOwnDirection
        ? appliesToHeading(hazard, heading)
        : degreesApart(bearingTo(hazard, hazard.sectionEnd), heading) <=
              WIDEST_ENTRY_DEGREES;
}

function measure(section, point) {
    const odometer = advanceOdometer(section.odometer, point);
    const elapsedMs = point.t - section.enteredAt;
    const remainingM = metresBetween(point, section.hazard.sectionEnd);

    return {
        ...section,
        // The first seconds' average would be mostly jitter.
        averageKmh:
            elapsedMs < SETTLED_AFTER_MS && point.speedKmh >= 0
                ? point.speedKmh
                : (odometer.totalM / elapsedMs) * 3600,
        nearest:
            section.nearest?.remainingM <= remainingM
                ? section.nearest
                : { drivenM: odometer.totalM, remainingM },
        odometer,
        remainingM,
    };
}

function enter({ hazards, position, previous }) {
    for (const hazard of hazards) {
        if (
            !hazard.sectionEnd ||
            hazard.type !== 'average_speed' ||
            !leadsInto(hazard, position.heading)
        ) {
            continue;
        }

        const entry = crossing(hazard, previous, position, ENTRY_GATE_M);

        if (entry) {
            return {
                enteredAt: entry.t,
                hasWarned: false,
                hazard,
                odometer: startOdometer(entry),
                strayedM: clamp(
                    STRAYED_SHARE * metresBetween(hazard, hazard.sectionEnd),
                    ...STRAYED_RANGE_M,
                ),
            };
        }
    }

    return null;
}

export function isAverageOver({ averageKmh, hazard }) {
    return (
        hazard.speedLimit !== null && Math.round(averageKmh) > hazard.speedLimit
    );
}

function remark(stage, { averageKmh, hazard }) {
    return {
        averageKmh,
        limitKmh: hazard.speedLimit,
        sectionId: hazard.id,
        stage,
    };
}

/** Follows the car through an average-speed section: `{hazard, averageKmh, remainingM}`, or null outside one. */
export function stepSection(openSection, input) {
    const { position, previous } = input;
    const section =
        previous && position.heading !== null
            ? (openSection ?? enter(input))
            : null;

    if (!section) return { announcements: [], section: null };

    const exitWidthM = Math.max(
        EXIT_GATE_M,
        GAP_GATE_SHARE * metresBetween(previous, position),
    );
    const exit = crossing(
        section.hazard.sectionEnd,
        previous,
        position,
        exitWidthM,
    );

    const others = {
        ...input,
        hazards: input.hazards.filter(({ id }) => id !== section.hazard.id),
    };
    const isChained =
        metresBetween(position, section.hazard.sectionEnd) <=
            CHAINED_WITHIN_M &&
        openSection &&
        enter(others);

    if (exit?.t > section.enteredAt || isChained) {
        return {
            announcements: [
                remark('section_end', measure(section, exit ?? position)),
            ],
            section: stepSection(null, others).section,
        };
    }

    const next = measure(section, position);
    const drivenM = next.odometer.totalM;

    if (drivenM - next.nearest.drivenM >= next.strayedM) {
        return { announcements: [], section: null };
    }

    const isSurelyOver =
        drivenM === next.nearest.drivenM &&
        position.t - next.enteredAt >= SETTLED_AFTER_MS &&
        isAverageOver({
            ...next,
            averageKmh: next.averageKmh * (1 - JITTER_M / drivenM),
        });

    if (next.hasWarned || !isSurelyOver) {
        return { announcements: [], section: next };
    }

    return {
        announcements: [remark('section_over', next)],
        section: { ...next, hasWarned: true },
    };
}
