import { mapValues, noop } from 'es-toolkit';

const CHANGING = ['move', 'remove', 'write'];

/**
 * One run of the app's view of the files. Set `fault.isFull` for a full disk, or `fault.changesLeft` for a kill
 * at that change: half of its text is written, and nothing answers after it.
 */
export function createFaultyFiles({ contents, ...files }) {
    const fault = { changesLeft: Infinity, isDead: false, isFull: false };

    const faulty = mapValues(
        files,
        (operation, name) => async (path, argument) => {
            const isFatal =
                !fault.isDead &&
                CHANGING.includes(name) &&
                (fault.changesLeft -= 1) < 0;

            if (fault.isDead) return new Promise(noop);

            fault.isDead = isFatal;

            if (name === 'write' && (isFatal || fault.isFull)) {
                await operation(path, argument.slice(0, argument.length / 2));
            }
            if (isFatal) return new Promise(noop);
            if (name === 'write' && fault.isFull) {
                throw new Error('No space left on device');
            }

            return operation(path, argument);
        },
    );

    return { ...faulty, contents, fault };
}
