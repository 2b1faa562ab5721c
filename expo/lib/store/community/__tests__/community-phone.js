import { hazardSchema } from '@farbeam/functions/shared/hazard.js';
import { HOUR_MS, toIso } from '@farbeam/functions/shared/time.js';
import { createCar } from '../../../../../dev/simulator/scripted-car.js';
import { createMemoryFiles } from '../../../../../dev/stand-ins/memory-files.js';
import { createVirtualAuth } from '../../../../../dev/stand-ins/virtual-auth.js';
import { createVirtualClock } from '../../../../../dev/stand-ins/virtual-clock.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../../dev/stand-ins/virtual-phone.js';
import { AppError } from '../../../app-error.js';

export const DRIVER = { uid: 'driver' };

const START = { lat: 55.75, lon: 37.62 };

/** Somebody's report on the road ahead, made as the test begins. */
export function postAt(aheadM, fields) {
    return hazardSchema.parse({
        ...createCar(START).ahead(aheadM),
        country: 'RU',
        createdAt: toIso(START_MS),
        direction: 0,
        expiresAt: toIso(START_MS + 2 * HOUR_MS),
        id: `post-${aheadM}`,
        source: 'community',
        type: 'police_post',
        ...fields,
    });
}

/** A signed-in phone in a car, and a `server` whose answers the test sets and whose calls it reads. */
export async function startCommunityPhone({
    device,
    phoneAheadMs = 0,
    server: answers,
    services,
} = {}) {
    const {
        clock = createVirtualClock(START_MS + phoneAheadMs),
        files = createMemoryFiles(),
    } = services ?? {};
    const server = {
        failures: {},
        polls: [],
        posts: [],
        removedIds: [],
        reports: [],
        ...answers,
    };

    function answer(name, reply) {
        if (server.failures[name]) throw new AppError(server.failures[name]);

        return reply;
    }

    const api = {
        async get(name, query) {
            if (name !== 'realtime') throw new AppError('offline');

            const { removedIds, reports, reportsOff } = server;

            server.polls.push(query);

            return answer(name, {
                nowIso: toIso(clock.now() - phoneAheadMs),
                removedIds,
                reports,
                reportsOff,
            });
        },
        async post(name, body, { uid }) {
            server.posts.push({
                body,
                name,
                uid,
                wasSaved: files.contents.get('outbox.json')?.includes(body.id),
            });

            return answer(
                name,
                name === 'submitReport' ? { hazardId: 'own' } : {},
            );
        },
    };
    const phone = await startVirtualPhone({
        device,
        hazards: [],
        services: {
            api,
            auth: createVirtualAuth(DRIVER),
            clock,
            files,
            ...services,
        },
    });

    return {
        ...phone,
        car: createCar({ ...START, t: clock.now() }),
        said: () => phone.spoken.map(({ text }) => text),
        server,
    };
}
