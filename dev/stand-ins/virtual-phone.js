import { hazardSchema } from '@farbeam/functions/shared/hazard.js';
import { buildPack } from '@farbeam/functions/shared/pack.js';
import { noop } from 'es-toolkit';
import { AppError } from '../../expo/lib/app-error.js';
import { launch } from '../../expo/lib/store/launch.js';
import { shelfChanged } from '../../expo/lib/store/packs/packs-slice.js';
import { settingsChanged } from '../../expo/lib/store/settings/settings-slice.js';
import { createLocalMediaStore } from '../local-media-store.js';
import { createMemoryFiles } from './memory-files.js';
import { createSimulatedDevice } from './simulated-device.js';
import { createVirtualAuth } from './virtual-auth.js';
import { createVirtualClock, settle } from './virtual-clock.js';
import { createVirtualRecorder } from './virtual-recorder.js';

export const START_MS = Date.parse('2027-01-04T08:00:00Z');

const unreachable = () => Promise.reject(new AppError('offline'));

/** Services for a phone with no screen, on a virtual clock. `spoken` collects its phrases. */
export function createVirtualServices({
    device: deviceState,
    services: overrides = {},
    speech,
    startMs = START_MS,
} = {}) {
    const { clock = createVirtualClock(startMs), files = createMemoryFiles() } =
        overrides;
    const device = createSimulatedDevice({
        permission: 'always',
        ...deviceState,
    });
    const spoken = [];
    const services = {
        api: { get: unreachable, post: unreachable },
        auth: createVirtualAuth(),
        clock,
        createMediaStore: createLocalMediaStore,
        files,
        location: device.location,
        MapView: null,
        push: null,
        randomId: () => crypto.randomUUID(),
        recorder: createVirtualRecorder({ clock, files }),
        speech: {
            holdAudio: noop,
            listVoiceTags: async () => ['en', 'ru', 'uk', 'de', 'fi'],
            playTone: noop,
            releaseAudio: noop,
            say: (phrase) => spoken.push(phrase),
            stop: noop,
            ...speech,
        },
        system: device.system,
        ...overrides,
    };

    return { clock, device, files, services, spoken };
}

/** Adds the means to drive a launched app: `{clock, device, store, tools}` in, a phone out. */
function takeTheWheel(parts) {
    const { clock, device, store, tools } = parts;

    return {
        ...parts,
        dispatch: store.dispatch,
        /** Delivers each fix at its own time. */
        async drive(fixes) {
            for (const fix of fixes) {
                await clock.advanceTo(fix.t);
                device.deliver([fix]);
            }

            await settle();
        },
        async install(country, hazards, version = 1) {
            await tools.shelf.install(
                country,
                buildPack({
                    country,
                    hazards: hazards.map((hazard) =>
                        hazardSchema.parse(hazard),
                    ),
                    version,
                }),
            );
            store.dispatch(shelfChanged(tools.shelf.summaries()));
        },
        select: (selector, ...rest) => selector(store.getState(), ...rest),
    };
}

/** The app's own store, launched and onboarded on a virtual phone. Pass the same `services.files` to restart it. */
export async function startVirtualPhone({
    hazards,
    settings,
    ...options
} = {}) {
    const virtual = createVirtualServices(options);
    const { loaded, store, tools } = launch(virtual.services);
    const phone = takeTheWheel({ ...virtual, store, tools });

    await loaded;

    if (hazards) await phone.install('RU', hazards);
    if (settings || !store.getState().settings.region) {
        store.dispatch(settingsChanged({ region: 'RU', ...settings }));
    }

    await settle();

    return phone;
}
