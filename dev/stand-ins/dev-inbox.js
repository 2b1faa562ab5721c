import axios from 'axios';
import { PROJECT_ID } from '../../test/emulator/project.js';

/** What the emulators would have sent, newest first: sign-in `codes` as `{text, to}` and `resets` as `{link, to}`. */
export async function fetchInbox({ authUrl, functionsUrl }) {
    const [codes, links] = await Promise.all([
        axios.get(`${functionsUrl}/devInbox`),
        axios.get(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`),
    ]);

    return {
        codes: codes.data,
        resets: links.data.oobCodes
            .map(({ email, oobLink }) => ({ link: oobLink, to: email }))
            .reverse(),
    };
}

/** Does what Firebase's reset page does. The emulator has no such page. */
export async function followResetLink(link, newPassword) {
    await axios.get(link, { params: { newPassword } });
}
