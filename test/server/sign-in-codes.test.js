import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countBy, range, uniq } from 'es-toolkit';
import { callEmulatedAuth } from '../../dev/samples/emulated-driver.js';
import { MINUTE_MS } from '../../functions/shared/time.js';
import {
    authUrl,
    createDriver,
    outcomeOf,
    startServer,
} from './community-server.js';

const newEmail = () => `${randomUUID()}@example.com`;
const newPhone = () => `+3580${randomInt(1e8, 1e9)}`;

/** Asks for a code, and gives the right answer to it. */
async function askFor(server, address) {
    const { challenge } = (await server.post('requestCode', { address })).body;

    return {
        address,
        challenge,
        code: server.inbox.at(-1).text.match(/\d{6}/)[0],
    };
}

function wrongGuesses(answer, count) {
    return range(1, count + 1).map((step) => ({
        ...answer,
        code: String((Number(answer.code) + step) % 1e6).padStart(6, '0'),
    }));
}

async function signInByCode(server, address) {
    const { token } = (
        await server.post('verifyCode', await askFor(server, address))
    ).body;

    return callEmulatedAuth(authUrl(), 'accounts:signInWithCustomToken', {
        token,
    });
}

for (const [channel, newAddress] of Object.entries({
    mail: newEmail,
    SMS: newPhone,
})) {
    test(`a code by ${channel} signs in to the same account each time`, async (t) => {
        const server = await startServer(t);
        const address = newAddress();
        const first = await server.profileOf(
            await signInByCode(server, address),
        );

        assert.match(first.displayName, /^Driver/);
        assert.deepEqual(
            await server.profileOf(
                await signInByCode(server, ` ${address.toUpperCase()} `),
            ),
            first,
        );
        assert.deepEqual(
            server.inbox.map(({ to }) => to),
            [address, address],
        );
    });
}

test('codes differ, and neither they nor their addresses are stored', async (t) => {
    const server = await startServer(t);
    const answers = [];

    for (const address of range(4).map(newEmail)) {
        answers.push(await askFor(server, address));
    }

    const stored = JSON.stringify(await server.dump());

    assert.ok(uniq(answers.map(({ code }) => code)).length > 1);

    for (const secret of answers.flatMap(Object.values)) {
        assert.doesNotMatch(stored, new RegExp(`\\b${secret}\\b`));
    }
});

test('a code works once, even when sent many times at once', async (t) => {
    const server = await startServer(t);
    const answer = await askFor(server, newEmail());
    const replies = await Promise.all(
        range(10).map(() => server.post('verifyCode', answer)),
    );

    assert.deepEqual(countBy(replies, outcomeOf), {
        200: 1,
        '400 wrong-code': 9,
    });
});

test('a code works for no other address, and not after ten minutes', async (t) => {
    const server = await startServer(t);
    const answer = await askFor(server, newEmail());

    assert.equal(
        outcomeOf(
            await server.post('verifyCode', { ...answer, address: newEmail() }),
        ),
        '400 wrong-code',
    );

    server.pass(10 * MINUTE_MS);

    assert.equal(
        outcomeOf(await server.post('verifyCode', answer)),
        '400 wrong-code',
    );
});

test('guesses made at once each use up one of a code’s five tries', async (t) => {
    const server = await startServer(t);
    const outcomes = [];

    for (const count of [4, 5, 50]) {
        const answer = await askFor(server, newEmail());

        await Promise.all(
            wrongGuesses(answer, count).map((guess) =>
                server.post('verifyCode', guess),
            ),
        );
        outcomes.push(outcomeOf(await server.post('verifyCode', answer)));
    }

    assert.deepEqual(outcomes, ['200', '400 wrong-code', '400 wrong-code']);
});

test('sends are limited for an address, and for a network', async (t) => {
    const server = await startServer(t);
    const address = newEmail();

    await Promise.all(
        range(10).map(() => server.post('requestCode', { address })),
    );
    assert.equal(server.inbox.length, 3);

    for (const other of range(18).map(newEmail)) {
        await server.post('requestCode', { address: other });
    }

    assert.equal(server.inbox.length, 20);
});

test('the answers are the same with and without an account', async (t) => {
    const server = await startServer(t);
    const member = newEmail();

    async function answersFor(address) {
        const asked = await server.post('requestCode', { address });
        const guessed = await server.post(
            'verifyCode',
            wrongGuesses(await askFor(server, address), 1)[0],
        );

        return [
            asked.status,
            Object.keys(asked.body),
            guessed.status,
            guessed.body,
        ];
    }

    await createDriver({ email: member, password: randomUUID() });

    assert.deepEqual(await answersFor(member), await answersFor(newEmail()));
});

test('whoever registered another’s address loses their password, session and phone when its owner signs in', async (t) => {
    const server = await startServer(t);
    const credentials = { email: newEmail(), password: randomUUID() };
    const phoneNumber = newPhone();
    const squatter = await createDriver(credentials);

    await server.auth.updateUser(squatter.uid, { phoneNumber });

    assert.equal(
        (await server.profileOf(await signInByCode(server, credentials.email)))
            .id,
        squatter.uid,
    );
    assert.equal(
        outcomeOf(await server.get('getProfile', {}, squatter)),
        '401 unauthenticated',
    );
    await assert.rejects(
        callEmulatedAuth(authUrl(), 'accounts:signInWithPassword', credentials),
        { status: 400 },
    );
    assert.equal(
        (await server.auth.getUser(squatter.uid)).phoneNumber,
        undefined,
    );
});

test('the password of a verified address outlives a sign-in by code', async (t) => {
    const server = await startServer(t);
    const credentials = { email: newEmail(), password: randomUUID() };
    const { uid } = await server.auth.createUser({
        ...credentials,
        emailVerified: true,
    });

    await signInByCode(server, credentials.email);

    assert.equal(
        (
            await callEmulatedAuth(
                authUrl(),
                'accounts:signInWithPassword',
                credentials,
            )
        ).localId,
        uid,
    );
});

test('a channel with no sender is neither offered nor accepted', async (t) => {
    const server = await startServer(t, { smsSender: null });

    assert.deepEqual((await server.get('codeChannels')).body, {
        channels: ['mail'],
    });
    assert.equal(
        outcomeOf(await server.post('requestCode', { address: newPhone() })),
        '400 invalid',
    );
    assert.deepEqual(await server.dump(), {});
});
