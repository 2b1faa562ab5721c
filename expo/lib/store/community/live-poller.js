import {
    hazardSchema,
    isoTimeSchema,
} from '@farbeam/functions/shared/hazard.js';
import { isWithin, MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { z } from 'zod';
import { selectCurrentCountry } from '../drive/drive-selectors.js';
import { pollAnswered, selectServerAheadMs } from './live-slice.js';
import { spareReporter } from './spare-reporter.js';

const POLL_EVERY_MS = MINUTE_MS;
// Long enough for the server's cache to have taken in what the driver just sent.
const SOON_MS = 5000;
const CURSOR_LASTS_MS = 5 * MINUTE_MS;
// A reply's time is late by the server's cache and by the network.
const CLOCK_NOISE_MS = 30_000;

const replySchema = z.object({
    nowIso: isoTimeSchema,
    removedIds: z.array(z.string()),
    reports: z.array(z.unknown()),
    reportsOff: z.boolean().default(false),
});

export const liveReportSchema = hazardSchema.extend({
    expiresAt: isoTimeSchema,
});

/** Follows the reports of the country that the car is in. The phone's "offline" is only a hint, so it always tries. */
export function createLivePoller({ api, clock }, { dispatch, getState }) {
    let cursor = null;
    let isPolling = false;
    let pause = null;

    function takeIn({ nowIso, ...reply }, { country, sinceIso }) {
        const knownAheadMs = selectServerAheadMs(getState());
        const aheadMs = Math.round(Date.parse(nowIso) - clock.now());
        const hasClockMoved = Math.abs(aheadMs - knownAheadMs) > CLOCK_NOISE_MS;
        // A type that only a newer app knows must not cost the driver the rest.
        const reports = reply.reports.flatMap(
            (report) => liveReportSchema.safeParse(report).data ?? [],
        );

        // A clock that moved may have expired reports early, and changes alone would never bring them back.
        cursor =
            reply.reportsOff || (sinceIso && hasClockMoved)
                ? null
                : { at: clock.now(), country, nowIso };
        dispatch(spareReporter(reports));
        dispatch(
            pollAnswered({
                ...reply,
                country,
                isWhole: !sinceIso,
                reports,
                serverAheadMs: hasClockMoved ? aheadMs : knownAheadMs,
            }),
        );
    }

    function holds(mark, country, spanMs) {
        return (
            mark?.country === country && isWithin(clock.now(), mark.at, spanMs)
        );
    }

    async function poll(country) {
        const query = holds(cursor, country, CURSOR_LASTS_MS)
            ? { country, sinceIso: cursor.nowIso }
            : { country };

        isPolling = true;
        pause = { at: clock.now(), country, spanMs: POLL_EVERY_MS };

        try {
            takeIn(replySchema.parse(await api.get('realtime', query)), query);
        } catch {
            // What is known keeps warning until it expires, and the next poll asks again.
        } finally {
            isPolling = false;
        }
    }

    return {
        /** Gives a promise only if it began a poll. */
        pollIfDue() {
            const country =
                selectCurrentCountry(getState()) ?? getState().settings.region;

            return (
                country !== null &&
                !isPolling &&
                !holds(pause, country, pause?.spanMs) &&
                poll(country)
            );
        },
        pollNext() {
            pause = null;
        },
        pollSoon() {
            pause &&= { ...pause, at: clock.now(), spanMs: SOON_MS };
        },
    };
}
