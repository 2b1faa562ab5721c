import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHandlers } from '../../functions/create-handlers.js';
import { toIso } from '../../functions/shared/time.js';
import {
    createDriver,
    NOON_MS,
    outcomeOf,
    SPOT,
    startServer,
} from './community-server.js';

const MISSING = undefined;

/** For each call a good input, and for each of its fields the values that spoil it. */
const CALLS = {
    codeChannels: { method: 'get' },
    deleteAccount: { method: 'post', needsAccount: true },
    getPack: {
        bad: { country: ['', 'US', 'KZ/hazards'] },
        good: { country: 'KZ' },
        method: 'get',
    },
    getProfile: { method: 'get', needsAccount: true },
    leaderboard: {
        bad: { period: ['', 'daily'] },
        good: { period: 'weekly' },
        method: 'get',
    },
    realtime: {
        bad: { country: ['', 'kz', 'KZ/x'], sinceIso: ['yesterday', 5] },
        good: { country: 'KZ' },
        method: 'get',
    },
    renameProfile: {
        bad: {
            displayName: [
                MISSING,
                7,
                ' x ',
                'x'.repeat(31),
                'two\nlines',
                'turned\u202Eround',
            ],
        },
        good: { displayName: 'Night shift' },
        method: 'post',
        needsAccount: true,
    },
    requestCode: {
        bad: {
            address: [
                MISSING,
                7,
                'nobody',
                'a@example.com\r\nBcc: b@example.com',
                '+12025550100',
            ],
        },
        good: { address: 'driver@example.com' },
        method: 'post',
    },
    sendFeedback: {
        bad: {
            contact: [7, 'x'.repeat(201)],
            id: ['a/b', 7],
            message: [MISSING, 7, 'Short', ' '.repeat(20), 'x'.repeat(2001)],
            topic: [MISSING, 'praise'],
        },
        good: { contact: null, message: 'Ten letters or more', topic: 'idea' },
        method: 'post',
    },
    submitReport: {
        bad: {
            createdAt: [MISSING, NOON_MS, 'noon'],
            heading: [MISSING, -1, 361, '90'],
            id: [MISSING, '', 'a/b', 7],
            lat: [MISSING, null, 91, '51'],
            lon: [MISSING, -181, {}],
            type: [MISSING, 'fixed_speed'],
        },
        good: {
            ...SPOT,
            createdAt: toIso(NOON_MS),
            heading: 0,
            id: 'report',
            type: 'police_post',
        },
        method: 'post',
        needsAccount: true,
    },
    verifyCode: {
        bad: {
            address: [MISSING, 7],
            challenge: [MISSING, 'a/b'],
            code: [MISSING, 123456, '12345', 'abcdef'],
        },
        good: {
            address: 'driver@example.com',
            challenge: 'a'.repeat(64),
            code: '123456',
        },
        method: 'post',
    },
    vote: {
        bad: {
            hazardId: [MISSING, '', 'a/b', '..', '__id__', ['a']],
            value: [MISSING, true, 'like'],
        },
        good: { hazardId: 'camera', value: 'confirm' },
        method: 'post',
        needsAccount: true,
    },
};

// The emulator's tokens carry no signature, so an old one can be made from a fresh one.
function aged({ idToken }) {
    const [header, payload] = idToken.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url'));
    const older = { ...claims, exp: claims.exp - 7200, iat: claims.iat - 7200 };

    return {
        idToken: `${header}.${Buffer.from(JSON.stringify(older)).toString('base64url')}.`,
    };
}

test('bad calls get a clear refusal and store nothing', async (t) => {
    const server = await startServer(t);
    const driver = await createDriver();
    const deleted = await createDriver();

    await server.auth.deleteUser(deleted.uid);
    assert.deepEqual(Object.keys(CALLS), Object.keys(createHandlers(server)));

    for (const [
        name,
        { bad = {}, good = {}, method, needsAccount },
    ] of Object.entries(CALLS)) {
        await t.test(name, async () => {
            const outcome = async (input, caller) =>
                outcomeOf(await server[method](name, input, caller));

            for (const [field, values] of Object.entries(bad)) {
                for (const value of values) {
                    const reply = await server[method](
                        name,
                        { ...good, [field]: value },
                        driver,
                    );

                    assert.equal(
                        outcomeOf(reply),
                        '400 invalid',
                        `${field}: ${value}`,
                    );
                    assert.match(
                        reply.body.error.message,
                        new RegExp(`^${field}: `),
                    );
                }

                assert.equal(await outcome({}, driver), '400 invalid');
            }

            for (const caller of [
                { idToken: 'garbage' },
                aged(driver),
                deleted,
                ...(needsAccount ? [{}] : []),
            ]) {
                assert.equal(
                    await outcome(good, caller),
                    '401 unauthenticated',
                );
            }

            if (method === 'post') {
                assert.equal(await outcome([good], driver), '400 invalid');
                assert.equal(
                    await outcome(
                        { ...good, padding: 'x'.repeat(100_000) },
                        driver,
                    ),
                    '413 too-large',
                );
            }

            assert.equal(
                outcomeOf(
                    await server[method === 'get' ? 'post' : 'get'](
                        name,
                        good,
                        driver,
                    ),
                ),
                '405 wrong-method',
            );
        });
    }

    assert.equal(
        outcomeOf(await server.report(driver, { lat: 48.85, lon: 2.35 })),
        '400 uncovered',
    );
    assert.equal(
        outcomeOf(await server.vote(driver, 'unknown', 'confirm')),
        '404 not-found',
    );
    assert.deepEqual(await server.dump(), {});
});
