const TOP_KMH = 160;
const KMH_PER_TICK = 2.5;
const LONG_TICK_EVERY_KMH = 20;
const SWEEP_DEGREES = 280;

const TICKS = Array.from({ length: TOP_KMH / KMH_PER_TICK + 1 }, (_, index) => {
    const speedKmh = index * KMH_PER_TICK;
    const radians =
        ((speedKmh / TOP_KMH - 0.5) * SWEEP_DEGREES * Math.PI) / 180;
    const at = (radius) =>
        `${(50 + radius * Math.sin(radians)).toFixed(2)} ${(50 - radius * Math.cos(radians)).toFixed(2)}`;

    return {
        path: `M${at(speedKmh % LONG_TICK_EVERY_KMH === 0 ? 43 : 45.5)}L${at(49)}`,
        speedKmh,
    };
});

/** The dial's ticks in a 100 × 100 box, as one SVG path each for those `lit`, `over` the limit, and `unlit`. */
export function dialPaths(speedKmh, limitKmh) {
    const paths = { lit: '', over: '', unlit: '' };

    for (const tick of TICKS) {
        const reached =
            limitKmh !== null && tick.speedKmh > limitKmh ? 'over' : 'lit';

        paths[speedKmh > 0 && tick.speedKmh <= speedKmh ? reached : 'unlit'] +=
            tick.path;
    }

    return paths;
}
