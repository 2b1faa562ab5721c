const COLUMNS = 240;
const SCALE_STEP_KMH = 20;

/** The fastest point of each slice of time, so that a ten-hour trip draws as quickly as a short one and keeps its peaks. */
function peaks(points, columnOf) {
    const kept = [];

    for (const point of points) {
        const last = kept.at(-1);

        if (!last || point.link !== 'step' || columnOf(point) !== last.column) {
            kept.push({
                column: columnOf(point),
                isJoined: Boolean(last) && point.link === 'step',
                point,
            });
        } else if (point.speed > last.point.speed) last.point = point;

        kept.at(-1).limit ??= point.limit;
    }

    return kept;
}

/** SVG paths of a trip's speed and of the limits along it, within a box, and the speed at the box's top. */
export function buildChart(points, { height, width }) {
    const startMs = points[0].t;
    const shareOf = (timeMs) =>
        (timeMs - startMs) / (points.at(-1).t - startMs || 1);
    const columns = peaks(points, ({ t }) => Math.floor(shareOf(t) * COLUMNS));
    const highestKmh = Math.max(
        ...columns.map(({ limit, point }) =>
            Math.max(point.speed, limit?.kmh ?? 0),
        ),
    );
    const topKmh =
        (Math.floor(highestKmh / SCALE_STEP_KMH) + 1) * SCALE_STEP_KMH;
    const xOf = (timeMs) => Math.round(shareOf(timeMs) * width * 10) / 10;
    const yOf = (speedKmh) =>
        Math.round((1 - speedKmh / topKmh) * height * 10) / 10;

    return {
        limitPath: columns
            .map(({ limit, point }, index) => {
                const next = columns[index + 1];

                return limit
                    ? `M${xOf(point.t)} ${yOf(limit.kmh)}H${xOf(next?.isJoined ? next.point.t : point.t)}`
                    : '';
            })
            .join(''),
        speedPath: columns
            .map(
                ({ isJoined, point }) =>
                    `${isJoined ? 'L' : 'M'}${xOf(point.t)} ${yOf(point.speed)}`,
            )
            .join(''),
        topKmh,
        xOf,
    };
}
