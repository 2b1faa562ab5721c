import { countrySchema } from '@farbeam/functions/shared/countries.js';
import { z } from 'zod';
import { selectIsOnline } from '../device/device-slice.js';
import { holdInBackground } from './hold-in-background.js';
import { createLivePoller, liveReportSchema } from './live-poller.js';
import {
    liveRestored,
    liveSlice,
    reportsExpired,
    selectNextExpiryMs,
} from './live-slice.js';

const pollIfDue = holdInBackground(({ livePoller }) => livePoller.pollIfDue());

function tick() {
    return (dispatch, getState, { clock }) => {
        if (selectNextExpiryMs(getState()) <= clock.now()) {
            dispatch(reportsExpired(clock.now()));
        }

        return dispatch(pollIfDue());
    };
}

function catchUp(isOnline) {
    return (dispatch, getState, { livePoller }) =>
        isOnline && livePoller.pollNext();
}

export const liveFeature = {
    createTools: (tools, store) => ({
        livePoller: createLivePoller(tools, store),
    }),
    reactions: [{ run: catchUp, select: selectIsOnline }],
    savedFiles: [
        {
            format: 1,
            isNeededToWarn: true,
            name: 'live.json',
            restore: liveRestored,
            schema: z.object({
                countriesOff: z.array(countrySchema),
                reports: z.array(liveReportSchema),
                serverAheadMs: z.number(),
            }),
            select: (state) => state.live,
        },
    ],
    slices: [liveSlice],
    tick,
};
