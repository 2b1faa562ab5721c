import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { sumBy } from 'es-toolkit';
import { mergeOverlapping } from './hazard-groups.js';
import { clusterFeature, hazardFeature } from './marker-features.js';
import { MARKER_SIZE } from './marker-sizes.js';
import { projectionAt } from './mercator.js';
import { UNCLUSTERED_ZOOM } from './zooms.js';

const MAX_CLUSTERS_IN_GROUP = 3;
// In points: from one marker of a group to the next, and the room kept around a counted group.
const PITCH = MARKER_SIZE + 10;
const CLEARANCE = 20;

/** A cluster for each of the commonest types, and one for all the others. */
function clustersOf({ counts }) {
    const clusters = HAZARD_TYPES.map((type, index) => ({
        count: counts[index],
        type,
    }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count);

    if (clusters.length <= MAX_CLUSTERS_IN_GROUP) return clusters;

    const others = clusters.splice(MAX_CLUSTERS_IN_GROUP - 1);

    return [
        ...clusters,
        { count: sumBy(others, ({ count }) => count), type: 'mixed' },
    ];
}

function gridFor(markerCount) {
    const columns = Math.ceil(Math.sqrt(markerCount));

    return { columns, rows: Math.ceil(markerCount / columns) };
}

function offsetOf(index, markerCount) {
    const { columns, rows } = gridFor(markerCount);
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, markerCount - row * columns);

    return {
        x: ((index % columns) - (inRow - 1) / 2) * PITCH,
        y: (row - (rows - 1) / 2) * PITCH,
    };
}

/** Markers for binned hazards. A group's markers stand side by side, and none covers another. */
export function groupMarkers(bins, zoom) {
    const { placeAt } = projectionAt(zoom);
    const isCounted = (group) =>
        zoom < UNCLUSTERED_ZOOM || group.sources.length < group.total;

    function sizeOf(group) {
        const markerCount = isCounted(group)
            ? clustersOf(group).length
            : group.total;
        const { columns, rows } = gridFor(markerCount);
        const room = MARKER_SIZE + (markerCount < group.total ? CLEARANCE : 0);

        return {
            height: (rows - 1) * PITCH + room,
            width: (columns - 1) * PITCH + room,
        };
    }

    function markersOf(group) {
        const { sources, total, x, y } = group;
        const clusters = clustersOf(group);

        function placeOf(index, { length }) {
            const offset = offsetOf(index, length);

            return placeAt(x + offset.x, y + offset.y);
        }

        if (
            isCounted(group) &&
            Math.min(clusters.length, sources.length) < total
        ) {
            return clusters.map((cluster, index) =>
                clusterFeature(
                    { ...cluster, ...placeAt(x, y) },
                    placeOf(index, clusters),
                ),
            );
        }

        return sources
            .map((source) => source())
            .sort((a, b) => a.lon - b.lon)
            .map((hazard, index) =>
                hazardFeature(hazard, placeOf(index, sources)),
            );
    }

    return mergeOverlapping(bins, sizeOf).flatMap(markersOf);
}
