import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import {
    DAY_MS,
    HOUR_MS,
    isWithin,
    SECOND_MS,
} from '@farbeam/functions/shared/time.js';
import { createSlice } from '@reduxjs/toolkit';

const SHORTEST_PAUSE_MS = 30 * SECOND_MS;
const LONGEST_PAUSE_MS = 2 * HOUR_MS;

export const packsSlice = createSlice({
    // All by country. `installed` mirrors the shelf's manifests, which are what is saved.
    initialState: {
        attempts: {},
        damaged: {},
        errors: {},
        installed: {},
        progress: {},
    },
    name: 'packs',
    reducers: {
        downloadEnded(packs, { payload }) {
            const { country, endedAt, errorCode, isOnline } = payload;
            const setbacks = packs.attempts[country]?.setbacks ?? 0;
            // A repair counts too, or storage that keeps losing files would download without end.
            const isSetback = isOnline && (errorCode || packs.damaged[country]);

            packs.attempts[country] = {
                endedAt,
                setbacks: isSetback ? setbacks + 1 : 0,
            };
            delete packs.progress[country];

            if (errorCode) {
                packs.errors[country] = errorCode;
            } else {
                delete packs.damaged[country];
                delete packs.errors[country];
            }
        },
        downloadProgressed(packs, { payload: { country, share } }) {
            if (country in packs.progress) packs.progress[country] = share;
        },
        downloadStarted(packs, { payload: country }) {
            packs.progress[country] = 0;
        },
        packDamaged(packs, { payload: country }) {
            if (country in packs.installed) packs.damaged[country] = true;
        },
        packRemoved(packs, { payload: country }) {
            for (const byCountry of Object.values(packs)) {
                delete byCountry[country];
            }
        },
        shelfChanged(packs, { payload }) {
            packs.installed = payload;
        },
    },
});

export const {
    downloadEnded,
    downloadProgressed,
    downloadStarted,
    packDamaged,
    packRemoved,
    shelfChanged,
} = packsSlice.actions;

// A date far in the future was taken from a wrong clock, and says nothing of the pack's age.
function isStale({ downloadedAt }, nowMs) {
    return Math.abs(nowMs - Date.parse(downloadedAt)) > DAY_MS;
}

function errorCodeOf({ damaged, errors }, country) {
    return errors[country] ?? (damaged[country] ? 'damaged' : null);
}

function packState(packs, country, nowMs) {
    if (country in packs.progress) return 'downloading';
    if (errorCodeOf(packs, country)) return 'failed';
    if (!packs.installed[country]) return 'none';

    return isStale(packs.installed[country], nowMs) ? 'stale' : 'ready';
}

function isPausing(attempt, nowMs) {
    return (
        attempt !== undefined &&
        isWithin(
            nowMs,
            attempt.endedAt,
            Math.min(
                SHORTEST_PAUSE_MS * 2 ** attempt.setbacks,
                LONGEST_PAUSE_MS,
            ),
        )
    );
}

/** A CountryPack, with the download's `progress` and `errorCode`. */
export function selectCountryPack({ packs }, country, nowMs) {
    return {
        country,
        downloadedAt: null,
        errorCode: errorCodeOf(packs, country),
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
    return Object.keys(packs.damaged)[0] ?? null;
}

export function selectIsDownloading({ packs }, country) {
    return country in packs.progress;
}

export function selectHasPack({ packs }, country) {
    return country in packs.installed;
}

/** The next country to download unasked, or null: one at a time, and each only after its pause. */
export function selectCountryToRefresh({ packs }, nowMs) {
    if (Object.keys(packs.progress).length > 0) return null;

    return (
        COUNTRIES.find(
            (country) =>
                ['failed', 'stale'].includes(
                    packState(packs, country, nowMs),
                ) && !isPausing(packs.attempts[country], nowMs),
        ) ?? null
    );
}
