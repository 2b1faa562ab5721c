const FIXED = { controls: ['speed'], type: 'fixed_speed' };
const POLICE = { type: 'police_post' };
const DANGER = { type: 'dangerous_section' };
const OTHER = { type: 'other' };

const CAMERAS = {
    1: FIXED,
    2: { controls: ['speed', 'red_light'], type: 'red_light' },
    3: { controls: ['red_light'], type: 'red_light' },
    4: { controls: ['average_speed'], type: 'average_speed' },
    5: { controls: ['speed'], type: 'mobile_camera' },
};

const NAVITEL_KINDS = {
    ...CAMERAS,
    100: OTHER,
    101: { notHazard: 'a limit sign' },
    102: OTHER,
    103: DANGER,
    104: DANGER,
    105: DANGER,
    106: OTHER,
};

/** `kinds` is by TYPE code, and `turnDegrees` turns DIRECTION into the heading of travel. */
export const DIALECTS = {
    igo: {
        kinds: { ...CAMERAS, 6: OTHER, 192: FIXED, 206: POLICE },
        turnDegrees: 0,
    },
    navitel: { kinds: NAVITEL_KINDS, turnDegrees: 180 },
    pocketgis: {
        kinds: {
            ...NAVITEL_KINDS,
            11: { controls: ['lane'], type: 'other' },
            20: POLICE,
            21: OTHER,
            22: OTHER,
            100: { notHazard: 'a town entry' },
            107: OTHER,
        },
        turnDegrees: 180,
    },
};
