import { z } from 'zod';

// firestore.rules holds a display name to the same limits.
export const NAME_LENGTH = { min: 2, max: 30 };
export const CODE_DIGITS = 6;
export const RATING_PERIODS = ['weekly', 'all-time'];

export const renameSchema = z.object({
    displayName: z
        .string()
        .trim()
        .min(NAME_LENGTH.min)
        .max(NAME_LENGTH.max)
        .regex(
            /^[^\p{Cc}\p{Cf}\p{Zl}\p{Zp}]*$/u,
            'Expected one line of visible characters',
        ),
});

export const profileSchema = z.object({
    id: z.string(),
    displayName: z.string(),
    reportsAccepted: z.int(),
    rating: z.int(),
});

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

// Only the calling codes of our countries, so that nobody runs up a bill with texts to premium numbers abroad.
const phoneSchema = z
    .string()
    .overwrite((number) => number.replace(/[\s()-]/g, ''))
    .regex(
        /^\+(7|49|358|374|375|380|994|995)\d{6,12}$/,
        'Expected a phone number of a covered country, with its calling code',
    );

/** By channel, where a sign-in code can be sent. */
export const ADDRESS_SCHEMAS = { mail: emailSchema, sms: phoneSchema };

export const codeSchema = z
    .string()
    .trim()
    .length(CODE_DIGITS)
    .regex(/^\d*$/, 'Expected digits');
