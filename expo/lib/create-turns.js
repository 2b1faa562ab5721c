import { noop } from 'es-toolkit';

/** Gives a function that runs async work one piece at a time, in the order asked. */
export function createTurns() {
    let last = Promise.resolve();

    return (work) => {
        const turn = last.then(work);

        last = turn.catch(noop);

        return turn;
    };
}
