const SETTINGS = { apiKey: 'key', projectId: 'demo-farbeam' };
const CREDENTIALS = {
    email: 'driver@example.com',
    password: 'a long password',
};
const USER = { address: CREDENTIALS.email, uid: 'driver' };
const ID_TOKEN = `e30.${btoa(JSON.stringify({ exp: 3600, iat: 0 }))}.`;

const mockKeychain = new Map();

// Only the native module is replaced, so the library's own check of each key still runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
    getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) =>
        mockKeychain.set(key, { ...options, value }),
}));

// Firebase leaves a request's time limit running when the request fails.
jest.useFakeTimers();

function answerWith(replyTo) {
    global.fetch = jest.fn(async (url) => {
        const body = replyTo(url);

        return { json: async () => body, ok: !body.error };
    });
}

function refuseWith(message) {
    answerWith(() => ({ error: { message } }));
}

function startProcess() {
    jest.resetModules();

    return require('../phone-auth.js').createPhoneAuth(SETTINGS);
}

function whoIsSignedIn(auth) {
    return new Promise((resolve) => auth.watch(resolve));
}

beforeEach(() => {
    mockKeychain.clear();
    answerWith((url) =>
        url.includes('accounts:lookup')
            ? { users: [{ email: USER.address, localId: USER.uid }] }
            : {
                  expiresIn: '3600',
                  idToken: ID_TOKEN,
                  localId: USER.uid,
                  refreshToken: 'refresh',
              },
    );
});

test('a sign-in is kept where a locked phone can read it, and survives a restart with no network', async () => {
    await startProcess().signIn(CREDENTIALS);
    expect([...mockKeychain.values()]).toMatchObject([
        { keychainAccessible: 'after first unlock' },
    ]);

    global.fetch.mockRejectedValue(new TypeError('Network request failed'));

    const auth = startProcess();

    expect(await whoIsSignedIn(auth)).toEqual(USER);
    expect(await auth.getIdToken({ uid: USER.uid })).toBe(ID_TOKEN);
    expect(await auth.getIdToken({ uid: 'another' })).toBeNull();
    await expect(
        auth.getIdToken({ isForced: true, uid: USER.uid }),
    ).rejects.toMatchObject({ code: 'offline' });
    expect(await whoIsSignedIn(auth)).toEqual(USER);
});

test('a call that needs no account does not wait for Firebase to start', async () => {
    await startProcess().signIn(CREDENTIALS);

    const auth = startProcess();
    const starting = whoIsSignedIn(auth);

    expect(await Promise.race([starting, auth.getIdToken()])).toBeNull();
    expect(await starting).toEqual(USER);
});

test('an account that was deleted elsewhere is signed out when its token is renewed', async () => {
    const auth = startProcess();

    await auth.signIn(CREDENTIALS);
    refuseWith('USER_NOT_FOUND');

    await expect(
        auth.getIdToken({ isForced: true, uid: USER.uid }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await whoIsSignedIn(auth)).toBeNull();
    expect(mockKeychain.size).toBe(0);
});

test.each([
    ['INVALID_LOGIN_CREDENTIALS', 'wrong-password'],
    ['TOO_MANY_ATTEMPTS_TRY_LATER', 'too-soon'],
    ['USER_DISABLED', 'disabled'],
    ['QUOTA_EXCEEDED', 'server'],
])('a sign-in refused with %s fails as %s', async (message, code) => {
    refuseWith(message);

    await expect(startProcess().signIn(CREDENTIALS)).rejects.toMatchObject({
        code,
    });
});
