import axios from 'axios';

/** A call to the Auth emulator's REST interface, such as `accounts:signUp`. */
export async function callEmulatedAuth(authUrl, name, body) {
    const { data } = await axios.post(
        `${authUrl}/identitytoolkit.googleapis.com/v1/${name}`,
        { ...body, returnSecureToken: true },
        { params: { key: 'unused-by-the-emulator' } },
    );

    return data;
}

/** A new person in the Auth emulator, `{idToken, uid}`. Without `{email, password}` nobody can sign in as them. */
export async function createEmulatedDriver(authUrl, credentials = {}) {
    const { idToken, localId } = await callEmulatedAuth(
        authUrl,
        'accounts:signUp',
        credentials,
    );

    return { idToken, uid: localId };
}
