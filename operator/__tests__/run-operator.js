import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';

/** A scratch folder, and a way to run the commands as npm would from there. */
export function createOperator(env = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'farbeam-operator-'));

    process.on('exit', () => rmSync(folder, { force: true, recursive: true }));

    return {
        at: (name) => join(folder, name),
        run: (command, parameters) =>
            execaNode(
                join(import.meta.dirname, `../${command}-command.js`),
                parameters.split(' '),
                {
                    env: { INIT_CWD: folder, ...env },
                    reject: false,
                },
            ),
    };
}
