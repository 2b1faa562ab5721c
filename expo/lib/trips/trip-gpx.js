import { toIso } from '@farbeam/functions/shared/time.js';

const NAMESPACES =
    'xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"';

function writePoint({ heading, lat, link, lon, speed, t }) {
    const course =
        heading === null ? '' : `<tpx:course>${heading % 360}</tpx:course>`;
    const extension = `<tpx:TrackPointExtension><tpx:speed>${(speed / 3.6).toFixed(3)}</tpx:speed>${course}</tpx:TrackPointExtension>`;
    const point = `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><time>${toIso(t)}</time><extensions>${extension}</extensions></trkpt>`;

    return link === 'step' ? point : `</trkseg><trkseg>\n${point}`;
}

/** GPX 1.1, with a new segment after each loss of signal. It holds numbers and times only. */
export function writeGpx({ points, summary }) {
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        `<gpx version="1.1" creator="Farbeam" ${NAMESPACES}>`,
        `<trk><name>Farbeam ${summary.startedAt}</name><trkseg>`,
        ...points.map(writePoint),
        '</trkseg></trk>',
        '</gpx>\n',
    ].join('\n');
}
