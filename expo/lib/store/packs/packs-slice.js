import { DAY_MS } from '@farbeam/functions/shared/time.js';
import { createSlice } from '@reduxjs/toolkit';

export const packsSlice = createSlice({
    // All by country. `installed` mirrors the shelf's manifests, which are what is saved.
    initialState: { errors: {}, installed: {}, progress: {} },
    name: 'packs',
    reducers: {
        downloadEnded(packs, { payload: { country, errorCode } }) {
            delete packs.progress[country];
            delete packs.errors[country];

            if (errorCode) packs.errors[country] = errorCode;
        },
        downloadProgressed(packs, { payload: { country, share } }) {
            packs.progress[country] = share;
        },
        packDamaged(packs, { payload: country }) {
            packs.errors[country] = 'damaged';
        },
        shelfChanged(packs, { payload }) {
            packs.installed = payload;
        },
    },
});

export const { downloadEnded, downloadProgressed, packDamaged, shelfChanged } =
    packsSlice.actions;

function isStale({ downloadedAt }, nowMs) {
    return nowMs - Date.parse(downloadedAt) > DAY_MS;
}

function packState({ errors, installed, progress }, country, nowMs) {
    if (country in progress) return 'downloading';
    if (errors[country]) return 'failed';
    if (!installed[country]) return 'none';

    return isStale(installed[country], nowMs) ? 'stale' : 'ready';
}

/** A CountryPack, with the download's `progress` and `errorCode`. */
export function selectCountryPack({ packs }, country, nowMs) {
    return {
        country,
        downloadedAt: null,
        errorCode: packs.errors[country] ?? null,
        hazardCount: 0,
        progress: packs.progress[country] ?? null,
        sizeBytes: 0,
        state: packState(packs, country, nowMs),
        version: 0,
        ...packs.installed[country],
    };
}

export function selectHasStalePack({ packs }, nowMs) {
    return Object.values(packs.installed).some((pack) => isStale(pack, nowMs));
}

export function selectDamagedCountry({ packs }) {
    return (
        Object.keys(packs.errors).find(
            (country) => packs.errors[country] === 'damaged',
        ) ?? null
    );
}

export function selectHasPack({ packs }, country) {
    return country in packs.installed;
}
