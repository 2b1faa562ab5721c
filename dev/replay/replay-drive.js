import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import { isHidden } from '@farbeam/functions/shared/report.js';
import { HOUR_MS, toIso } from '@farbeam/functions/shared/time.js';
import { pick, sortBy } from 'es-toolkit';
import { shutDown } from '../../expo/lib/store/drive/drive-thunks.js';
import { selectTrips } from '../../expo/lib/store/trips/trips-slice.js';
import { loadTrip } from '../../expo/lib/store/trips/trips-thunks.js';
import { settle } from '../stand-ins/virtual-clock.js';
import { startVirtualPhone } from '../stand-ins/virtual-phone.js';

const LAST_WORDS_MS = 2000;

function toAnnouncement({ announcement, text }) {
    const { averageKmh, distanceM, hazards, sectionId, stage, t } =
        announcement;

    return {
        time: toIso(t),
        stage,
        hazardIds: sectionId
            ? [sectionId]
            : (hazards ?? []).map(({ id }) => id),
        distanceM: distanceM === undefined ? null : Math.round(distanceM),
        text,
        ...(sectionId && { averageKmh: Math.round(averageKmh) }),
    };
}

function toTrip({ points, summary }) {
    return {
        ...pick(summary, [
            'id',
            'startedAt',
            'endedAt',
            'distanceM',
            'maxSpeedKmh',
            'speedingCount',
        ]),
        state: 'finished',
        points: points.map((point) =>
            pick(point, ['t', 'lat', 'lon', 'speed']),
        ),
    };
}

/** Plays fixes through the app's own store, and gives what it said and what it logged. */
export async function replayDrive({ fixes, hazards, settings }) {
    const phone = await startVirtualPhone({
        device: { isOnline: false },
        settings,
        startMs: fixes[0].t,
    });

    const shown = hazards.filter(
        (hazard) => hazard.source !== 'community' || !isHidden(hazard),
    );

    // Every pack warns wherever its hazards lie; the empty ones keep any country from counting as missing.
    for (const country of COUNTRIES) {
        await phone.install(country, country === COUNTRIES[0] ? shown : []);
    }

    for (const [index, fix] of fixes.entries()) {
        const nextAt = fixes[index + 1]?.t;
        // A lone time stamp from the future is the receiver's fault: the phone's clock does not follow it.
        const arrivesAt =
            nextAt < fix.t && nextAt > phone.clock.now()
                ? phone.clock.now()
                : fix.t;

        // Nothing more happens once an hour has passed without a fix.
        await phone.clock.advanceTo(
            Math.min(arrivesAt, phone.clock.now() + HOUR_MS),
        );
        phone.clock.jumpTo(Math.max(arrivesAt, phone.clock.now()));
        phone.device.deliver([fix]);
    }

    await phone.clock.advance(LAST_WORDS_MS);
    await phone.dispatch(shutDown());
    await settle();

    const trips = await Promise.all(
        phone.select(selectTrips).map(({ id }) => phone.dispatch(loadTrip(id))),
    );

    trips.reverse();

    return {
        announcements: sortBy(phone.spoken.map(toAnnouncement), [
            'time',
            'stage',
        ]),
        trips: trips.map(toTrip),
        speedingEvents: trips.flatMap((trip) => trip.speedingEvents),
    };
}
