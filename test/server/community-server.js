import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createEmulatedDriver } from '../../dev/samples/emulated-driver.js';
import { SAMPLE_ORIGINS } from '../../dev/samples/sample-places.js';
import { createHandlers } from '../../functions/create-handlers.js';
import { FRESH_FOR_MS } from '../../functions/reports/live-cache.js';
import { toIso } from '../../functions/shared/time.js';
import { LOOPBACK } from '../emulator/project.js';

export const NOON_MS = Date.parse('2027-01-06T12:00:00Z');
export const SPOT = SAMPLE_ORIGINS.KZ;

export function authUrl() {
    return `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
}

export function createDriver(credentials) {
    return createEmulatedDriver(authUrl(), credentials);
}

export function createDrivers(count) {
    return Promise.all(Array.from({ length: count }, () => createDriver()));
}

/** The emulators' accounts, and an empty database that nothing else uses. */
function connectApart() {
    if (!process.env.FIRESTORE_EMULATOR_HOST) {
        throw new Error('Run this through "npm run test:server".');
    }

    const accounts = initializeApp(undefined, randomUUID());
    const data = initializeApp(
        { projectId: `demo-apart-${randomInt(1e12)}` },
        randomUUID(),
    );

    return {
        auth: getAuth(accounts),
        close: () => Promise.all([accounts, data].map(deleteApp)),
        db: getFirestore(data),
    };
}

/** Serves handlers from one process. The Functions emulator starts one for each request in flight. */
export async function listen(handlers) {
    const app = express().use(express.json({ limit: '32mb' }));

    for (const [name, handler] of Object.entries(handlers)) {
        app.all(`/${name}`, handler);
    }

    const server = app.listen(0, LOOPBACK);

    await once(server, 'listening');

    return {
        close: () => server.close().closeAllConnections(),
        url: `http://${LOOPBACK}:${server.address().port}`,
    };
}

/** The calls over an empty database, for the length of a test. Its time stands still unless `now` is handed in. */
export async function startServer(test, overrides = {}) {
    const { close, ...firebase } = connectApart();
    const inbox = [];
    const sender = { send: async (message) => void inbox.push(message) };
    let nowMs = NOON_MS;
    const services = {
        ...firebase,
        mailSender: sender,
        now: () => nowMs,
        smsSender: sender,
        ...overrides,
    };
    const server = await listen(createHandlers(services));

    test.after(() => Promise.all([server.close(), close()]));

    async function call(path, request, { headers, idToken } = {}) {
        const response = await fetch(`${server.url}/${path}`, {
            ...request,
            headers: {
                'Content-Type': 'application/json',
                ...headers,
                ...(idToken && { Authorization: `Bearer ${idToken}` }),
            },
        });

        return {
            body: await response.json(),
            headers: response.headers,
            status: response.status,
        };
    }

    const get = (name, query, caller) =>
        call(`${name}?${new URLSearchParams(query)}`, {}, caller);
    const post = (name, body, caller) =>
        call(name, { body: JSON.stringify(body), method: 'POST' }, caller);
    const pass = (durationMs) => void (nowMs += durationMs);

    return {
        ...services,
        /** Every stored document, by its path. */
        async dump() {
            const pages = await Promise.all(
                (await services.db.listCollections()).map((collection) =>
                    collection.get(),
                ),
            );

            return Object.fromEntries(
                pages.flatMap(({ docs }) =>
                    docs.map((document) => [
                        document.ref.path,
                        document.data(),
                    ]),
                ),
            );
        },
        get,
        inbox,
        pass,
        /** What a poll gives once the cache has aged. */
        async poll(query) {
            pass(FRESH_FOR_MS);

            return (await get('realtime', { country: 'KZ', ...query })).body;
        },
        post,
        profileOf: async (driver) => (await get('getProfile', {}, driver)).body,
        report: (driver, fields) =>
            post(
                'submitReport',
                {
                    id: randomUUID(),
                    type: 'police_post',
                    ...SPOT,
                    heading: 0,
                    createdAt: toIso(services.now()),
                    ...fields,
                },
                driver,
            ),
        url: server.url,
        vote: (driver, hazardId, value) =>
            post('vote', { hazardId, value }, driver),
    };
}

/** A reply as "200", or its status and code, as in "429 too-soon". */
export function outcomeOf({ body, status }) {
    return [status, body.error?.code].filter(Boolean).join(' ');
}
