import { randomBytes, randomInt } from 'node:crypto';
import { z } from 'zod';
import { collectionsOf, digestOf } from '../database/collections.js';
import {
    commitWithRetries,
    writeIfUnchanged,
} from '../database/commit-with-retries.js';
import { readLimit } from '../database/rate-limit.js';
import { CallError } from '../http/call-error.js';
import { networkOf } from '../http/identify-caller.js';
import { ADDRESS_SCHEMAS, CODE_DIGITS, codeSchema } from '../shared/account.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../shared/time.js';
import { claimAccount } from './claim-account.js';
import {
    channelOf,
    channelsOf,
    CODE_LANGUAGES,
    deliverCode,
} from './senders.js';

const CODE_LASTS_MS = 10 * MINUTE_MS;
const TRIES = 5;
const CHALLENGE_BYTES = 32;
const NETWORK_LIMIT = {
    name: 'codes for this network',
    times: 20,
    withinMs: HOUR_MS,
};
const ADDRESS_LIMITS = [
    { name: 'codes for this address', times: 3, withinMs: CODE_LASTS_MS },
    { name: 'daily codes for this address', times: 10, withinMs: DAY_MS },
];

const addressSchema = z.union(Object.values(ADDRESS_SCHEMAS), {
    error: 'Expected an e-mail address, or a phone number of a covered country with its calling code',
});

// Only the phone that asked holds the challenge. Without it nobody can use up a code's tries, nor find the code
// or its address from the database, which six digits alone would not withstand.
function codeDocument(db, challenge) {
    return collectionsOf(db).codes.doc(digestOf(challenge));
}

function hashOf({ address, challenge, code }) {
    return digestOf(challenge, address, code);
}

export function createCodeChannels(services) {
    return {
        handle: () => ({ channels: channelsOf(services) }),
        method: 'GET',
        schema: z.object({}),
    };
}

/** It never looks at accounts, so neither its answer nor its speed can tell who has one. */
export function createRequestCode(services) {
    const { db, now } = services;

    async function handle({ input: { address, language }, request }) {
        if (!channelsOf(services).includes(channelOf(address))) {
            throw new CallError(
                'invalid',
                `This server sends no codes by ${channelOf(address)}.`,
            );
        }

        const challenge = randomBytes(CHALLENGE_BYTES).toString('hex');
        const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
            CODE_DIGITS,
            '0',
        );

        await commitWithRetries(db, async (batch) => {
            const allowances = await Promise.all([
                readLimit(services, NETWORK_LIMIT, networkOf(request)),
                ...ADDRESS_LIMITS.map((limit) =>
                    readLimit(services, limit, address),
                ),
            ]);

            for (const spend of allowances) spend(batch);

            batch.create(codeDocument(db, challenge), {
                expiresAtMs: now() + CODE_LASTS_MS,
                hash: hashOf({ address, challenge, code }),
                triesLeft: TRIES,
            });
        });
        await deliverCode(services, { address, code, language });

        return { challenge };
    }

    return {
        handle,
        method: 'POST',
        schema: z.object({
            address: addressSchema,
            language: z.enum(CODE_LANGUAGES).catch('en'),
        }),
    };
}

export function createVerifyCode({ auth, db, now }) {
    // A guess is answered only once its try is stored, so guesses made at once cannot share one.
    function spendTry(guess) {
        return commitWithRetries(db, async (batch) => {
            const stored = await codeDocument(db, guess.challenge).get();

            if (
                !stored.get('triesLeft') ||
                stored.get('expiresAtMs') <= now()
            ) {
                return false;
            }

            const isRight = stored.get('hash') === hashOf(guess);

            writeIfUnchanged(batch, stored, {
                triesLeft: isRight ? 0 : stored.get('triesLeft') - 1,
            });

            return isRight;
        });
    }

    async function handle({ input }) {
        if (!(await spendTry(input))) {
            throw new CallError(
                'wrong-code',
                'The code is wrong or no longer valid.',
            );
        }

        return claimAccount(auth, input.address);
    }

    return {
        handle,
        method: 'POST',
        schema: z.object({
            address: addressSchema,
            challenge: z.hex().length(2 * CHALLENGE_BYTES),
            code: codeSchema,
        }),
    };
}
