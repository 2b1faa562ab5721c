import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { delay } from 'es-toolkit';
import { createObservable } from '../stand-ins/observable.js';

const TELEPORT_M = 80;

/** The browser's GPS: plays drives, and between them reports a parked car once a second. */
export function createDrivePlayer({ clock, device, getHome, onTeleport }) {
    const state = createObservable({ playing: null, rate: 1, share: 0 });
    let parkedAt = null;

    function reportParked() {
        const place = parkedAt ?? getHome();

        if (!place || state.getState().playing) return null;

        return device.deliver([
            {
                accuracyM: 5,
                heading: null,
                lat: place.lat,
                lon: place.lon,
                speedKmh: 0,
                t: clock.now(),
            },
        ]);
    }

    function stop() {
        clock.setRate(1);
        state.set({ playing: null, share: 0 });
    }

    /** Settles at the end of the drive. At rate Infinity, each fix waits only for the app to finish with the last. */
    async function play(fixes, name = 'drive') {
        const playing = { name };
        const shiftMs = clock.now() + 1000 - fixes[0].t;

        state.set({ playing });

        if (
            !(metresBetween(parkedAt ?? getHome() ?? {}, fixes[0]) < TELEPORT_M)
        ) {
            onTeleport();
        }

        for (const [index, fix] of fixes.entries()) {
            const t = fix.t + shiftMs;

            // Second by second, so that a tunnel passes as it would on the road.
            while (clock.now() < t) {
                const untilMs = Math.min(t, clock.now() + 1000);

                clock.setRate(state.getState().rate);
                await delay((untilMs - clock.now()) / clock.getRate());

                if (state.getState().playing !== playing) return;

                clock.skipTo(untilMs);
            }

            const handled = device.deliver([{ ...fix, t }]);

            parkedAt = fix;
            state.set({ share: index / fixes.length });

            if (clock.getRate() === Infinity) await handled;
        }

        stop();
    }

    /** Parks the car, and lets that many seconds pass at once. */
    async function wait(seconds) {
        stop();

        for (let passed = 0; passed < seconds; passed += 5) {
            clock.skipTo(clock.now() + 5000);
            await reportParked();
        }
    }

    setInterval(reportParked, 1000);

    return { ...state, play, stop, wait };
}
