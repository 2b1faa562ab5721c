import { toIso } from '@farbeam/functions/shared/time.js';
import { retry } from 'es-toolkit';
import { createApi } from '../../expo/lib/services/create-api.js';
import { selectLiveReports } from '../../expo/lib/store/community/live-slice.js';
import { createEmulatedDriver } from './emulated-driver.js';

/** Has a new driver report a police post at `{lat, lon, heading}`. Gives `{hazardId}`. */
export async function reportAsStranger(
    { authUrl, functionsUrl },
    { heading, lat, lon },
) {
    const { idToken, uid } = await createEmulatedDriver(authUrl);
    const api = createApi({ functionsUrl, getIdToken: async () => idToken });

    return api.post('submitReport', {
        id: uid,
        type: 'police_post',
        lat,
        lon,
        heading,
        createdAt: toIso(Date.now()),
    });
}

/** Settles once the app has the report, which a drive at high speed would otherwise pass before its next poll. */
export async function placeSampleReport({ server, store, tools }, place) {
    const { hazardId } = await reportAsStranger(server, place);

    await retry(
        async () => {
            tools.livePoller.pollNext();
            await tools.livePoller.pollIfDue();

            if (
                !selectLiveReports(store.getState()).some(
                    ({ id }) => id === hazardId,
                )
            ) {
                throw new Error(
                    'The sample report did not reach the app. Is the phone offline?',
                );
            }
        },
        { delay: 500, retries: 20 },
    );
}
