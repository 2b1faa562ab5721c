// Whole numbers are written in base 64, with one string for each digit place. The high places barely
// vary, so gzip all but removes them, and any row can be read without parsing the others.
const DIGITS =
    '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz-_';
const BASE = DIGITS.length;
const DIGIT_BY_CHAR_CODE = Int8Array.from({ length: 128 }, (_, code) =>
    DIGITS.indexOf(String.fromCharCode(code)),
);

/** Gives the digit places, highest first. Zeros alone need none. */
export function encodeNumbers(numbers) {
    const largest = numbers.reduce((most, each) => Math.max(most, each), 0);
    const places = [];

    for (let unit = 1; unit <= largest; unit *= BASE) {
        places.unshift(
            numbers
                .map((number) => DIGITS[Math.floor(number / unit) % BASE])
                .join(''),
        );
    }

    return places;
}

export function numberAt(places, row) {
    let number = 0;

    for (let place = 0; place < places.length; place += 1) {
        number =
            number * BASE + DIGIT_BY_CHAR_CODE[places[place].charCodeAt(row)];
    }

    return number;
}

function isSmallNumberOrNull(cell) {
    return (
        cell === null ||
        (Number.isInteger(cell) && cell >= 0 && cell < BASE ** 2)
    );
}

/** A table of the distinct values with a pick for each row, or the numbers themselves where a table would not pay. */
export function encodeColumn(cells) {
    const pickByKey = new Map();
    const values = [];
    const picks = cells.map((cell) => {
        const key =
            cell !== null && typeof cell === 'object'
                ? JSON.stringify(cell)
                : cell;

        if (!pickByKey.has(key)) pickByKey.set(key, values.push(cell) - 1);

        return pickByKey.get(key);
    });

    return values.length > BASE && values.every(isSmallNumberOrNull)
        ? { numbers: encodeNumbers(cells.map((cell) => (cell ?? -1) + 1)) }
        : { picks: encodeNumbers(picks), values };
}

export function cellAt({ numbers, picks, values }, row) {
    if (values) return values[numberAt(picks, row)];

    const number = numberAt(numbers, row);

    return number === 0 ? null : number - 1;
}
