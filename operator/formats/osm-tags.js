import { uniq } from 'es-toolkit';
import { quote, skip } from './entries.js';
import { limitInValue, lowestLimit } from './speed-limits.js';

// In the order in which they name a device that enforces several things.
const ENFORCEMENTS = [
    {
        control: 'average_speed',
        pattern: /average_speed|section/,
        type: 'average_speed',
    },
    {
        control: 'red_light',
        pattern: /traffic_signals|red_?light/,
        type: 'red_light',
    },
    { control: 'speed', pattern: /maxspeed/, type: 'fixed_speed' },
    { control: 'phone', pattern: /phone/, type: 'phone_control' },
    { control: 'seatbelt', pattern: /seat_?belt/, type: 'seatbelt_control' },
    { control: 'bus_lane', pattern: /bus_lane|psv/, type: 'other' },
    { pattern: /\bcheck\b/, type: 'police_post' },
];
const LIMIT_TAGS = ['maxspeed', 'maxspeed:forward', 'maxspeed:backward'];

function isCamera(tags) {
    return tags.highway === 'speed_camera';
}

export function isDevice(tags) {
    return isCamera(tags) || Boolean(tags.enforcement);
}

export function limitInTags(tagSets) {
    return lowestLimit(
        tagSets.flatMap((tags) =>
            LIMIT_TAGS.map((name) => limitInValue(tags[name])),
        ),
    );
}

/** The type, controls and limit that a device's own tags and those of its relations add up to. */
export function readTags(tagSets) {
    const enforced = uniq(
        tagSets
            .flatMap((tags) => [tags.enforcement, tags.speed_camera])
            .filter(Boolean),
    ).join(';');
    const kinds = ENFORCEMENTS.filter(({ pattern }) => pattern.test(enforced));

    if (kinds.length === 0 && enforced && !tagSets.some(isCamera)) {
        skip(
            `enforcement of ${quote(enforced)} is not a hazard that drivers are warned of`,
        );
    }

    return {
        controls:
            kinds.length > 0
                ? kinds.flatMap(({ control }) => control ?? [])
                : ['speed'],
        speedLimit: limitInTags(tagSets),
        type: kinds[0]?.type ?? 'fixed_speed',
    };
}
