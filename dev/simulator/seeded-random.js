import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed) {
    const generator = mersenne(seed);
    const next = () => uniformFloat64(generator);

    return {
        between: (low, high) => low + next() * (high - low),
        integer: (below) => Math.floor(next() * below),
        next,
        normal: (deviation) =>
            deviation *
            Math.sqrt(-2 * Math.log(1 - next())) *
            Math.cos(2 * Math.PI * next()),
        pick: (items) => items[Math.floor(next() * items.length)],
    };
}
