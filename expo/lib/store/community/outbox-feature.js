import { feedbackSchema } from '@farbeam/functions/shared/feedback.js';
import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { reportSchema, voteSchema } from '@farbeam/functions/shared/report.js';
import { z } from 'zod';
import { selectIsOnline } from '../device/device-slice.js';
import { selectUid } from './account-slice.js';
import { holdInBackground } from './hold-in-background.js';
import { createOutboxSender } from './outbox-sender.js';
import { outboxRestored, outboxSlice } from './outbox-slice.js';

const anyItemSchema = z.object({
    errorCode: z.string().optional(),
    hazardId: z.string().optional(),
    id: z.string(),
    queuedAt: z.number(),
    settledAt: z.number().optional(),
    syncState: z.enum(['queued', 'sent', 'rejected']),
    uid: z.string().nullable(),
});

const itemSchema = z.discriminatedUnion('kind', [
    anyItemSchema.extend({ body: feedbackSchema, kind: z.literal('feedback') }),
    anyItemSchema.extend({ body: reportSchema, kind: z.literal('report') }),
    anyItemSchema.extend({
        body: voteSchema,
        countBefore: z.int(),
        hazardType: z.enum(HAZARD_TYPES),
        kind: z.literal('vote'),
    }),
]);

function retryAtOnce() {
    return (dispatch, getState, { outboxSender }) =>
        outboxSender.forgetFailures();
}

export const outboxFeature = {
    createTools: (tools, store) => ({
        outboxSender: createOutboxSender(tools, store),
    }),
    reactions: [
        { run: retryAtOnce, select: selectIsOnline },
        { run: retryAtOnce, select: selectUid },
    ],
    savedFiles: [
        {
            format: 1,
            name: 'outbox.json',
            restore: outboxRestored,
            schema: z.array(itemSchema),
            select: (state) => state.outbox,
        },
    ],
    slices: [outboxSlice],
    tick: holdInBackground(({ outboxSender }) => outboxSender.sendIfDue()),
};
