import { formatCount } from './limits.js';

const LINE_EVERY_MS = 2000;

/** Gives `progress(stage, done?, total?)`, which tells standard error of each new stage and now and then within one. */
export function createProgress() {
    let last = {};

    return (stage, done, total) => {
        if (stage === last.stage && Date.now() - last.at < LINE_EVERY_MS) {
            return;
        }

        const counts = [done, total].filter((count) => count !== undefined);

        last = { at: Date.now(), stage };
        console.error(
            `${stage}… ${counts.map(formatCount).join(' of ')}`.trim(),
        );
    };
}
