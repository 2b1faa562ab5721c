// Points are stored as whole numbers, each as its step from the point before. Other records stay as they are.
const LINKS = ['step', 'gap', 'jump', 'halt'];
const UNITS_PER_DEGREE = 1e6;
const NUMBERS_PER_POINT = 6;

export function encodeBlock(records) {
    const points = [];
    let last = [0, 0, 0];

    for (const { heading, kind, lat, link, lon, speed, t } of records) {
        if (kind !== 'point') continue;

        const place = [
            Math.round(t),
            Math.round(lat * UNITS_PER_DEGREE),
            Math.round(lon * UNITS_PER_DEGREE),
        ];

        points.push(place[0] - last[0], place[1] - last[1], place[2] - last[2]);
        points.push(
            Math.round(speed * 10),
            heading === null ? -1 : Math.round(heading * 10),
            LINKS.indexOf(link),
        );
        last = place;
    }

    return { notes: records.filter(({ kind }) => kind !== 'point'), points };
}

export function decodeBlock({ notes, points }) {
    const records = [...notes];

    for (
        let at = 0, t = 0, lat = 0, lon = 0;
        at < points.length;
        at += NUMBERS_PER_POINT
    ) {
        t += points[at];
        lat += points[at + 1];
        lon += points[at + 2];
        records.push({
            heading: points[at + 4] < 0 ? null : points[at + 4] / 10,
            kind: 'point',
            lat: lat / UNITS_PER_DEGREE,
            link: LINKS[points[at + 5]],
            lon: lon / UNITS_PER_DEGREE,
            speed: points[at + 3] / 10,
            t,
        });
    }

    return records;
}
