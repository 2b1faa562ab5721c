import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { AppError } from '../../app-error.js';
import { selectIsOnline } from '../device/device-slice.js';
import { messageShown } from '../status/status-slice.js';
import {
    downloadEnded,
    downloadProgressed,
    downloadStarted,
    packRemoved,
    selectCountryToRefresh,
    selectIsDownloading,
    shelfChanged,
} from './packs-slice.js';

// On Android the limit covers the whole download, which may run over a rural mobile network.
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const PROGRESS_STEPS = 20;

function download(query) {
    return async (dispatch, getState, { api, shelf }) => {
        const { country, since } = query;
        const body = await api.get('getPack', query, {
            timeoutMs: DOWNLOAD_TIMEOUT_MS,
        });

        // The driver may have removed the country meanwhile.
        if (!selectIsDownloading(getState(), country)) return;

        try {
            await shelf.install(country, body, (share) =>
                dispatch(
                    downloadProgressed({
                        country,
                        share:
                            Math.round(share * PROGRESS_STEPS) / PROGRESS_STEPS,
                    }),
                ),
            );
        } catch (error) {
            if (!since || error.code !== 'corrupt') throw error;

            await dispatch(download({ country }));
        }
    };
}

/** Fetches a country's changes, or its whole pack where they cannot be applied. */
export function updatePack(country) {
    return async (dispatch, getState, { clock, shelf }) => {
        if (selectIsDownloading(getState(), country)) return;

        const { damaged, installed } = getState().packs;
        const since = !damaged[country] && installed[country]?.version;
        let errorCode = null;

        dispatch(downloadStarted(country));

        try {
            await dispatch(download(since ? { country, since } : { country }));
        } catch (error) {
            errorCode = error instanceof AppError ? error.code : 'storage';
        }

        if (!selectIsDownloading(getState(), country)) return;
        if (!errorCode) dispatch(shelfChanged(shelf.summaries()));

        dispatch(
            downloadEnded({
                country,
                endedAt: clock.now(),
                errorCode,
                isOnline: selectIsOnline(getState()),
            }),
        );
    };
}

export function removePack(country) {
    return async (dispatch, getState, { shelf }) => {
        dispatch(packRemoved(country));

        try {
            await shelf.remove(country);
        } catch {
            dispatch(
                messageShown({ key: 'database:remove.failed', tone: 'danger' }),
            );
        }

        dispatch(shelfChanged(shelf.summaries()));
    };
}

/** Renews stale packs, repairs damaged ones and retries failed downloads. */
export function refreshPacks() {
    return (dispatch, getState, { clock, isPackCheckDue }) => {
        const country =
            selectIsOnline(getState()) &&
            isPackCheckDue() &&
            selectCountryToRefresh(getState(), clock.now());

        return country ? dispatch(updatePack(country)) : undefined;
    };
}
