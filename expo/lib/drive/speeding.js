const HOLD_MS = 3000;

function isOver({ limit, speed }) {
    return limit !== null && speed > limit.kmh + limit.toleranceKmh;
}

/**
 * The stretches of a track that count as speeding, each as `{first, last, peak}` points. One begins after 3 s
 * over the limit plus tolerance and ends after 3 s below it; lost signal ends it at the last fix.
 */
export function findSpeeding(points) {
    const stretches = [];
    let open = null;
    let slowedAt = null;

    for (const point of points) {
        if (point.link !== 'step' || point.t - slowedAt?.t > HOLD_MS) {
            open = null;
        }

        if (isOver(point)) {
            open ??= { first: point, peak: point };
            open.last = point;
            slowedAt = null;

            if (point.speed > open.peak.speed) open.peak = point;
            if (
                stretches.at(-1) !== open &&
                point.t - open.first.t >= HOLD_MS
            ) {
                stretches.push(open);
            }
        } else if (open) {
            slowedAt ??= point;
            open.last = slowedAt;

            if (stretches.at(-1) !== open || point.t - slowedAt.t >= HOLD_MS) {
                open = null;
            }
        }
    }

    return stretches;
}
