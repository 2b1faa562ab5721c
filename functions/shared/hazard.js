import { z } from 'zod';
import { countrySchema } from './countries.js';

export const ROAD_HAZARD_TYPES = ['wild_animals', 'dangerous_section', 'other'];

export const HAZARD_TYPES = [
    'fixed_speed',
    'average_speed',
    'red_light',
    'mobile_camera',
    'police_post',
    'phone_control',
    'seatbelt_control',
    ...ROAD_HAZARD_TYPES,
];

const CONTROLS = [
    'speed',
    'average_speed',
    'red_light',
    'phone',
    'seatbelt',
    'lane',
    'bus_lane',
    'stop_line',
    'shoulder',
    'crosswalk',
];

/** The control that a type's own name already states. */
export const CONTROL_OF_TYPE = {
    average_speed: 'average_speed',
    fixed_speed: 'speed',
    mobile_camera: 'speed',
    phone_control: 'phone',
    red_light: 'red_light',
    seatbelt_control: 'seatbelt',
};

export const MAX_LANE = 12;
export const MAX_LIMIT_KMH = 200;

export const idSchema = z
    .string()
    .regex(
        /^(?!\.\.?$|__.*__$)[^/\p{Cc}]{1,200}$/u,
        'Expected up to 200 characters without "/"',
    );
const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lon: lonSchema });
export const headingSchema = z
    .number()
    .min(0)
    .max(360)
    .transform((degrees) => degrees % 360);
export const isoTimeSchema = z.iso.datetime({ offset: true });

const controlSchema = z.preprocess(
    (name) => CONTROL_OF_TYPE[name] ?? name,
    z.enum(CONTROLS),
);
const countSchema = z.int().min(0).default(0);

function orNull(schema) {
    return schema.nullable().default(null);
}

/** Needs only `id`, `type`, `lat` and `lon`, and gives a Hazard with every field. */
export const hazardSchema = z.object({
    id: idSchema,
    type: z.enum(HAZARD_TYPES),
    lat: latSchema,
    lon: lonSchema,
    direction: orNull(headingSchema),
    bothDirections: z.boolean().default(false),
    speedLimit: orNull(
        z
            .int()
            .min(0)
            .max(MAX_LIMIT_KMH)
            .transform((limitKmh) => limitKmh || null),
    ),
    lanes: orNull(z.array(z.int().min(1).max(MAX_LANE))),
    controls: orNull(z.array(controlSchema)).transform(
        (controls) => controls ?? [],
    ),
    source: z.enum(['official', 'community', 'personal']).default('official'),
    country: orNull(countrySchema),
    createdAt: orNull(isoTimeSchema),
    updatedAt: orNull(isoTimeSchema),
    expiresAt: orNull(isoTimeSchema),
    confirmations: countSchema,
    dismissals: countSchema,
    ownerId: orNull(z.string()),
    sectionEnd: orNull(pointSchema),
});

export function hasExpired(hazard, nowMs) {
    return Boolean(hazard.expiresAt) && Date.parse(hazard.expiresAt) <= nowMs;
}
