import { existsSync } from 'node:fs';
import { appendFile, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// A file, since each emulated function is its own process. The emulators' temporary folder ends with them.
const INBOX_FILE = join(tmpdir(), 'farbeam-inbox.jsonl');

/** A MailSender and an SmsSender that delivers to the dev panel. */
export const inboxSender = {
    send: (message) => appendFile(INBOX_FILE, `${JSON.stringify(message)}\n`),
};

/** Every message sent so far, newest first. */
export async function readInbox() {
    if (!existsSync(INBOX_FILE)) return [];

    const lines = (await readFile(INBOX_FILE, 'utf8')).split('\n');

    return lines
        .filter(Boolean)
        .map((line) => JSON.parse(line))
        .reverse();
}
