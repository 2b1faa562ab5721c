/** `[1, 2, 4]` becomes "1–2, 4". */
export function formatLanes(lanes) {
    const runs = [];

    for (const lane of [...lanes].sort((a, b) => a - b)) {
        if (runs.at(-1)?.last === lane - 1) runs.at(-1).last = lane;
        else runs.push({ first: lane, last: lane });
    }

    return runs
        .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
        .join(', ');
}

export function describeLanes(t, lanes) {
    if (!lanes?.length) return null;

    return t(lanes.length === 1 ? 'hazards:lane' : 'hazards:lanes', {
        lanes: formatLanes(lanes),
    });
}

/** What else a site checks, beyond its leading type. */
export function describeExtras(t, { controls, otherTypes }) {
    return [
        ...otherTypes.map((type) => t(`hazards:types.${type}`)),
        ...controls.map((control) => t(`hazards:controls.${control}`)),
    ];
}

export function roundDistanceM(distanceM) {
    const stepM = distanceM < 200 ? 10 : 50;

    return Math.max(stepM, Math.round(distanceM / stepM) * stepM);
}
