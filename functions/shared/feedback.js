import { z } from 'zod';
import { idSchema } from './hazard.js';

export const FEEDBACK_TOPICS = ['question', 'complaint', 'idea'];
export const MESSAGE_LENGTH = { min: 10, max: 2000 };
export const CONTACT_LENGTH = { max: 200 };

export const feedbackSchema = z.object({
    id: idSchema.optional(),
    topic: z.enum(FEEDBACK_TOPICS),
    message: z.string().trim().min(MESSAGE_LENGTH.min).max(MESSAGE_LENGTH.max),
    contact: z
        .string()
        .trim()
        .max(CONTACT_LENGTH.max)
        .nullish()
        .transform((contact) => contact || null),
});
