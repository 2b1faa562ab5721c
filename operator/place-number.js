import { createHash } from 'node:crypto';

export function placeKey({ direction, lat, lon, type }) {
    return `${Math.round(lat * 1e6)} ${Math.round(lon * 1e6)} ${type} ${direction}`;
}

/** Stands in for an id that a row lacks. It outlasts a new order of rows, a new name and a new limit. */
export function placeNumber(hazard) {
    return createHash('sha256')
        .update(placeKey(hazard))
        .digest()
        .readUIntBE(0, 6);
}
