import { formatCount } from './limits.js';

export function describePublication({
    changed,
    country,
    hazardCount,
    invalid,
    version,
}) {
    const outcome = changed ? 'published as' : 'unchanged at';

    return [
        ...invalid.map(
            ({ id, reason }) =>
                `${country}: hazard ${id} is invalid, so drivers keep what they had: ${reason}`,
        ),
        version === 0
            ? `${country}: nothing to publish.`
            : `${country}: ${outcome} version ${version}; hazards: ${formatCount(hazardCount)}.`,
    ].join('\n');
}
