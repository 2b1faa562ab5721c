import { z } from 'zod';

/**
 * What an entry point may hand in as `push`. It carries notices about the driver's own reports, and nothing else.
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Asks for notices for the driver who is now signed in.
 * @property {(handler: (message: {kind: string}) => void) => void} onMessage
 */

export const PUSH_KINDS = ['report-confirmed', 'report-hidden'];

export const pushMessageSchema = z.object({ kind: z.enum(PUSH_KINDS) });
