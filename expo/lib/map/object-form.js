import {
    HAZARD_TYPES,
    MAX_LANE,
    MAX_LIMIT_KMH,
} from '@farbeam/functions/shared/hazard.js';
import { z } from 'zod';

export const MIN_LIMIT_KMH = 5;
export const MAX_NOTE_LENGTH = 200;

/** Takes the form's values, and gives the fields of a personal object. */
export const objectFormSchema = z
    .object({
        bothDirections: z.boolean(),
        direction: z.int().min(0).max(359),
        lanes: z.array(z.int().min(1).max(MAX_LANE)),
        note: z.string().trim().max(MAX_NOTE_LENGTH),
        speedLimit: z
            .string()
            .trim()
            .regex(/^\d*$/)
            .transform((digits) => (digits === '' ? null : Number(digits)))
            .pipe(z.int().min(MIN_LIMIT_KMH).max(MAX_LIMIT_KMH).nullable()),
        type: z.enum(HAZARD_TYPES),
    })
    .transform(({ direction, lanes, ...fields }) => ({
        ...fields,
        direction: fields.bothDirections ? null : direction,
        lanes: lanes.length > 0 ? [...lanes].sort((a, b) => a - b) : null,
    }));

/** The form's values for a saved object, or for a new one that is only a place. */
export function toFormValues({
    bothDirections = true,
    direction,
    lanes,
    note = '',
    speedLimit,
    type = 'fixed_speed',
}) {
    return {
        bothDirections,
        direction: Math.round(direction ?? 0) % 360,
        lanes: lanes ?? [],
        note,
        speedLimit: `${speedLimit ?? ''}`,
        type,
    };
}
