import Papa from 'papaparse';

const REQUIRED = ['time', 'lat', 'lon'];

function columnName(cell) {
    return cell
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_');
}

/** The rows of a `time,lat,lon,speed_kmh,heading` table, as text with each row's place. */
export function readCsvDrive(text) {
    const lines = text.split(/\r\n|\r|\n/);
    const headerAt = lines.findIndex((line) =>
        REQUIRED.every((name) => new RegExp(`\\b${name}\\b`, 'i').test(line)),
    );

    if (headerAt < 0) {
        throw new Error(
            'The drive is neither GPX nor a UTF-8 table with time, lat and lon columns.',
        );
    }

    const delimiter = /[,;\t|]/.exec(lines[headerAt])?.[0];
    const [header, ...rows] = Papa.parse(lines.slice(headerAt).join('\n'), {
        delimiter,
        transform: (cell) => cell.trim(),
    }).data;
    const columns = header.map(columnName);

    return rows.flatMap((cells, index) => {
        const where = `Line ${headerAt + index + 2}`;
        const cell = (name) => cells[columns.indexOf(name)];

        if (
            cells.every((each) => each === '') ||
            columnName(cell('time') ?? '') === 'time'
        ) {
            return [];
        }
        if (cells.slice(columns.length).some(Boolean)) {
            throw new Error(`${where} has more cells than the header.`);
        }

        return {
            heading: cell('heading'),
            lat: cell('lat'),
            lon: cell('lon'),
            speedKmh: cell('speed_kmh'),
            time: cell('time'),
            where,
        };
    });
}
