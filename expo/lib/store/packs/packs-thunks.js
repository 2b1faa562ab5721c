import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { AppError } from '../../app-error.js';
import {
    downloadEnded,
    downloadProgressed,
    shelfChanged,
} from './packs-slice.js';

// On Android the limit covers the whole download, which may run over a rural mobile network.
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function updatePack(country) {
    return async (dispatch, getState, { api, shelf }) => {
        if (country in getState().packs.progress) return;

        const report = (share) =>
            dispatch(
                downloadProgressed({
                    country,
                    share: Math.round(share * 20) / 20,
                }),
            );

        try {
            report(0);
            await shelf.install(
                country,
                await api.get(
                    'getPack',
                    { country },
                    { timeoutMs: DOWNLOAD_TIMEOUT_MS },
                ),
                report,
            );
            dispatch(shelfChanged(shelf.summaries()));
            dispatch(downloadEnded({ country }));
        } catch (error) {
            dispatch(
                downloadEnded({
                    country,
                    errorCode:
                        error instanceof AppError ? error.code : 'storage',
                }),
            );
        }
    };
}
