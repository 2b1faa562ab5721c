import {
    bearingTo,
    degreesApart,
    metresBetween,
} from '../../functions/shared/geometry.js';

const AGREEING_DEGREES = 20;
const SAME_SPOT_M = 2;
// A longer section may wind far from the line between its ends.
const STRAIGHT_SECTION_M = 5000;

function headingOf(from, to) {
    return from && to && metresBetween(from, to) > SAME_SPOT_M
        ? Math.round(bearingTo(from, to)) % 360
        : null;
}

// Several `to` nodes are the exits of a junction, and none of them is the way in.
function headingsPast(device, { from, to }) {
    const target = (to.length === 1 && to[0]) || device;

    return from.length > 0
        ? from.map((start) => headingOf(start, target))
        : [null];
}

/** The direction that all of a device's relations agree on, or else none, which warns every way. */
export function deviceDirection(device, relations) {
    const headings = relations.flatMap((relation) =>
        headingsPast(device, relation),
    );

    if (headings.length === 0 || headings.includes(null)) return {};

    const others = headings
        .map((heading) => degreesApart(heading, headings[0]))
        .filter((degrees) => degrees > AGREEING_DEGREES);

    return others.every((degrees) => degrees >= 180 - AGREEING_DEGREES)
        ? { bothDirections: others.length > 0, direction: headings[0] }
        : {};
}

/** How a section is entered: by its road's first stretch or, where the file lacks that, toward a near end. */
export function sectionHeading(start, end, roads) {
    const stretch = roads
        .flatMap((points) => [points, points.toReversed()])
        .find(([first]) => first && metresBetween(first, start) <= SAME_SPOT_M);

    const nearEnd =
        end && metresBetween(start, end) <= STRAIGHT_SECTION_M ? end : null;

    return headingOf(start, stretch?.[1] ?? nearEnd);
}
