import { namedPointFields } from './named-points.js';
import { isDevice } from './osm-tags.js';
import { readOsm } from './osm.js';

const OSM_ID = /^(?:(node|way|relation)\/|n)?(\d+)$/;

function toPoint(feature, index) {
    const { geometry, id, properties } = feature ?? {};
    const [lon, lat] =
        (geometry?.type === 'Point' && geometry.coordinates) || [];
    const details = { ...properties, ...properties?.tags };

    return {
        details,
        id: details['@id'] ?? details.osm_id ?? id ?? details.id,
        lat,
        lon,
        where: `feature ${index + 1}`,
    };
}

// Converters hang a relation on each of its members, under either name.
function membershipsOf({ details }) {
    return details['@relations'] ?? details.relations ?? [];
}

function toOverpassElements(points) {
    const relations = new Map();
    const elements = points.map((point) => {
        const { details: tags, lat, lon, where } = point;
        const [match, type = 'node', id = `in ${where}`] =
            OSM_ID.exec(point.id) ?? [];

        for (const { rel, reltags, role } of membershipsOf(point)) {
            if (!relations.has(rel)) {
                relations.set(rel, {
                    id: rel,
                    members: [],
                    tags: reltags,
                    type: 'relation',
                });
            }

            relations.get(rel).members.push({ ref: id, role, type });
        }

        return { id, isUnnamed: !match, lat, lon, tags, type };
    });

    return [...elements, ...relations.values()];
}

/** Features from OpenStreetMap are read by their tags, any others as named points. */
export function readGeoJson(features) {
    const points = features.map(toPoint);

    return points.some(
        ({ details, id }) => isDevice(details) || OSM_ID.exec(id)?.[1],
    )
        ? readOsm({ elements: toOverpassElements(points) })
        : { entries: points, toFields: namedPointFields };
}
