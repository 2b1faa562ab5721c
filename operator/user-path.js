import { resolve } from 'node:path';

/** npm runs scripts in the project's root; a path is meant from where the command was typed. */
export function userPath(path) {
    return resolve(process.env.INIT_CWD ?? '', path);
}
