import { isPlainObject } from 'es-toolkit';
import { skip } from './entries.js';
import { readGeoJson } from './geojson.js';
import { readPoiTable } from './named-points.js';
import { readOsmXml } from './osm-xml.js';
import { readOsm } from './osm.js';
import { isSheet, readSheet } from './sheet.js';
import { readSpeedcam, speedcamColumns } from './speedcam.js';
import { readTable } from './table.js';
import { readGpx, readKml } from './waypoints.js';

const XML_READERS = { gpx: readGpx, kml: readKml, osm: readOsmXml };

function openXml(text) {
    const [, root] = /<(?:\w+:)?(gpx|kml|osm)[\s/>]/.exec(text) ?? [];

    return XML_READERS[root]?.(text);
}

function readHazardJson(items) {
    return {
        entries: items.map((item, index) => ({
            item,
            where: `item ${index + 1}`,
        })),
        isVerbatim: true,
        toFields({ item }) {
            if (!isPlainObject(item)) skip('it is not an object');

            return Number.isInteger(item.id)
                ? { ...item, id: String(item.id) }
                : item;
        },
    };
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch ({ message }) {
        throw new Error(`The JSON is broken or cut off: ${message}.`);
    }
}

function openJson(text) {
    const json = parseJson(text);
    const { elements, features, hazards = json } = json;

    if (Array.isArray(hazards)) return readHazardJson(hazards);
    if (Array.isArray(elements)) return readOsm(json);
    if (Array.isArray(features)) return readGeoJson(features);

    return json.type === 'Feature' ? readGeoJson([json]) : null;
}

function openTable(text, dialect) {
    const table = readTable(text);

    if (!table) return null;

    const columns = speedcamColumns(table);

    if (columns) return readSpeedcam(table, columns, dialect);

    return isSheet(table) ? readSheet(table) : readPoiTable(table);
}

function openerFor(text) {
    if (/^\s*</.test(text)) return openXml;

    return /^\s*(\{|\[\s*([{[\]"]|null))/.test(text) ? openJson : openTable;
}

/**
 * Tells a list's format from its text, and gives `{entries, toFields(entry)}` with any of these traits:
 * - `isNumbered`: its ids may be mere row numbers
 * - `isVerbatim`: it is written in Hazard fields
 * - `givenFields`: it is a sheet, with columns for these
 * - `isExport`: it is a sheet of corrections, whose rows carry a `mark`
 */
export function openSource(text, dialect) {
    if (!/\S/.test(text)) throw new Error('The file is empty.');

    const source = openerFor(text)(text, dialect);

    if (!source) {
        throw new Error(
            'The file is in no known format: expected SpeedCam text, a CSV with positions, OpenStreetMap data, GeoJSON, GPX, KML or Hazard JSON.',
        );
    }

    return source;
}
