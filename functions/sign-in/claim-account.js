import { randomBytes } from 'node:crypto';
import { delay } from 'es-toolkit';
import { SECOND_MS } from '../shared/time.js';
import { channelOf } from './senders.js';

async function findOrCreateUser(auth, address) {
    const isMail = channelOf(address) === 'mail';

    try {
        return await auth.createUser(
            isMail
                ? { email: address, emailVerified: true }
                : { phoneNumber: address },
        );
    } catch (error) {
        if (error.code === 'auth/email-already-exists') {
            return auth.getUserByEmail(address);
        }
        if (error.code === 'auth/phone-number-already-exists') {
            return auth.getUserByPhoneNumber(address);
        }

        throw error;
    }
}

// Anyone can register a password for any address, or add the address to an account of their own.
async function shutOthersOut(auth, { providerData, uid }) {
    await auth.updateUser(uid, {
        password: randomBytes(32).toString('base64'),
        providersToUnlink: providerData
            .map(({ providerId }) => providerId)
            .filter((id) => id !== 'password'),
    });
    // Revocation counts whole seconds, and would spare a sign-in made within the same one.
    await delay(SECOND_MS);
    await auth.revokeRefreshTokens(uid);
    // Last, so that a failure above is made good by the next code.
    await auth.updateUser(uid, { emailVerified: true });
}

/** Signs in whoever has proved that an address is theirs. Gives `{token, wasPasswordRemoved}`. */
export async function claimAccount(auth, address) {
    const user = await findOrCreateUser(auth, address);
    const wasPasswordRemoved =
        channelOf(address) === 'mail' && !user.emailVerified;

    if (wasPasswordRemoved) await shutOthersOut(auth, user);

    return {
        token: await auth.createCustomToken(user.uid),
        wasPasswordRemoved,
    };
}
