import { XMLParser, XMLValidator } from 'fast-xml-parser';

const LISTS = ['trk', 'trkseg', 'trkpt'];

/** The timed track points of a GPX 1.0 or 1.1 file, as text with each point's place. */
export function readGpxDrive(text) {
    const { err } = XMLValidator.validate(text.trimStart());

    if (err) {
        throw new Error(
            `The GPX file is broken at line ${err.line}: ${err.msg}`,
        );
    }

    const { gpx } = new XMLParser({
        attributeNamePrefix: '',
        ignoreAttributes: (name) => name !== 'lat' && name !== 'lon',
        isArray: (name) => LISTS.includes(name),
        parseTagValue: false,
        removeNSPrefix: true,
    }).parse(text);

    return (gpx?.trk ?? [])
        .flatMap((track) => track.trkseg ?? [])
        .flatMap((segment) => segment.trkpt ?? [])
        .map((point, index) => {
            const { course, lat, lon, speed, time } = {
                ...point.extensions?.TrackPointExtension,
                ...point.extensions,
                ...point,
            };

            return {
                heading: course,
                lat,
                lon,
                speedMs: speed,
                time,
                where: `Track point ${index + 1}`,
            };
        })
        .filter(({ time }) => time);
}
