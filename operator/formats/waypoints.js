import { namedPointFields } from './named-points.js';
import { findAll, forEachElement, textOf } from './xml.js';

function textsOf(element, names) {
    return Object.fromEntries(
        names.map((name) => [name, textOf(element, name)]),
    );
}

function readPoints(xml, name, toPoint) {
    const entries = [];

    forEachElement(xml, [name], (element) =>
        entries.push({ ...toPoint(element), where: `line ${element.line}` }),
    );

    return { entries, toFields: namedPointFields };
}

export function readGpx(xml) {
    return readPoints(xml, 'wpt', (waypoint) => ({
        details: textsOf(waypoint, ['name', 'cmt', 'desc', 'type', 'maxspeed']),
        lat: waypoint.attributes.lat?.trim(),
        lon: waypoint.attributes.lon?.trim(),
    }));
}

export function readKml(xml) {
    return readPoints(xml, 'Placemark', (placemark) => {
        const [point] = findAll(placemark, 'Point');
        const [lon, lat] =
            (point && textOf(point, 'coordinates'))?.split(/\s*,\s*/) ?? [];
        const details = textsOf(placemark, ['name', 'description']);

        for (const data of findAll(placemark, 'Data')) {
            details[data.attributes.name] = textOf(data, 'value');
        }
        for (const data of findAll(placemark, 'SimpleData')) {
            details[data.attributes.name] = data.text;
        }

        return { details, lat, lon };
    });
}
