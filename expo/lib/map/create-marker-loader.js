import {
    boundsAround,
    boundsContain,
    boundsOverlap,
} from '@farbeam/functions/shared/geometry.js';
import { groupMarkers } from './group-markers.js';
import { createBins } from './hazard-groups.js';
import { projectionAt } from './mercator.js';
import { STREET_ZOOM } from './zooms.js';

// A wider view is drawn from the summaries that were stored when its packs were installed.
const MAX_CHUNKS_READ = 16;

/** Makes the markers of one view, reading no more of the packs than that view needs. */
export function createMarkerLoader({ packLookup, shelf }) {
    const overviews = new WeakMap();

    async function addSummaries(bins, bounds) {
        for (const [country, manifest] of Object.entries(shelf.manifests())) {
            if (
                !manifest.chunks.some((chunk) =>
                    boundsOverlap(chunk.bounds, bounds),
                )
            ) {
                continue;
            }
            if (!overviews.get(manifest)) {
                overviews.set(
                    manifest,
                    (await packLookup.overview(country))?.flat(),
                );
            }

            for (const cell of overviews.get(manifest) ?? []) {
                if (boundsContain(bounds, cell[0], cell[1])) {
                    bins.addCounts(cell[0], cell[1], cell.slice(2));
                }
            }
        }
    }

    async function addChunks(bins, bounds) {
        for (const {
            count,
            hazardAt,
            lats,
            lons,
            typeAt,
        } of await packLookup.chunksIn(bounds)) {
            for (let row = 0; row < count; row += 1) {
                if (boundsContain(bounds, lats[row], lons[row])) {
                    bins.addHazard(lats[row], lons[row], typeAt(row), () =>
                        hazardAt(row),
                    );
                }
            }
        }
    }

    function isWide({ bounds, zoom }) {
        const chunks = Object.values(shelf.manifests())
            .flatMap((manifest) => manifest.chunks)
            .filter((chunk) => boundsOverlap(chunk.bounds, bounds));

        return zoom < STREET_ZOOM && chunks.length > MAX_CHUNKS_READ;
    }

    return {
        /** The Hazard that a marker's properties stand for, if it still exists. */
        async hazardOf(marker, looseHazards) {
            const nearby = await packLookup.hazardsIn(boundsAround(marker, 2));

            return [...looseHazards, ...nearby].find(
                ({ id }) => id === marker.id,
            );
        },
        /** `looseHazards` are those in no pack: personal objects and live reports. */
        async markersIn(area, shownTypes, looseHazards) {
            const { bounds, zoom } = area;
            const bins = createBins(projectionAt(zoom), shownTypes);

            await (isWide(area) ? addSummaries : addChunks)(bins, bounds);

            for (const hazard of looseHazards) {
                const { lat, lon, type } = hazard;

                if (boundsContain(bounds, lat, lon)) {
                    bins.addHazard(lat, lon, type, () => hazard);
                }
            }

            return groupMarkers(bins.groups(), zoom);
        },
    };
}
