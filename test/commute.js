import { acceptSilences } from '../expo/lib/store/trips/silence-thunks.js';
import { suggestSilences } from '../expo/lib/trips/parallel-road.js';
import { endDrive, said } from './road.js';

/** Drives the fixes from now on, accepts every "Not my road" of that drive, and gives the warnings it had. */
export async function commute(phone, fixes) {
    const startMs = phone.clock.now() + 1000;
    const shiftMs = startMs - fixes[0].t;

    phone.spoken.length = 0;
    await phone.drive(fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs })));

    for (const { points, warnings } of await endDrive(phone)) {
        const suggested = warnings
            .filter(({ t }) => t >= startMs)
            .flatMap(
                (warning) => suggestSilences(points, warning)?.silences ?? [],
            );

        await phone.dispatch(acceptSilences(suggested));
    }

    return said(phone, 'approach').map((warning) => ({
        ...warning,
        t: warning.t - shiftMs,
    }));
}
