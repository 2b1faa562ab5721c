import { REPORT_EVERY_MS } from '@farbeam/functions/shared/report.js';
import { isWithin, MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { isPlainObject } from 'es-toolkit';
import { AppError } from '../../app-error.js';
import { messageShown } from '../status/status-slice.js';
import {
    itemSettled,
    selectOwnReports,
    selectQueuedItems,
} from './outbox-slice.js';

const CALLS = {
    feedback: 'sendFeedback',
    report: 'submitReport',
    vote: 'vote',
};
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = MINUTE_MS;

/** The server's last word on an item. Any other failure may pass, and is retried. */
const REJECTIONS = [
    'already-voted',
    'expired',
    'invalid',
    'not-found',
    'own-report',
    'reports-off',
    'too-large',
    'uncovered',
];

/** Sends the queue, one item at a time. It keeps no timers: each tick asks it whether anything is due. */
export function createOutboxSender(
    { api, clock, livePoller, saver },
    { dispatch, getState },
) {
    const failures = new Map();
    let isSending = false;

    function mustWait({ id, kind }) {
        const failure = failures.get(id);

        if (failure && isWithin(clock.now(), failure.at, failure.waitMs)) {
            return true;
        }

        return (
            kind === 'report' &&
            isWithin(
                clock.now(),
                selectOwnReports(getState()).findLast(
                    (item) => item.syncState === 'sent',
                )?.settledAt,
                REPORT_EVERY_MS,
            )
        );
    }

    function findDue() {
        for (const item of selectQueuedItems(getState())) {
            if (!mustWait(item)) return item;

            // The limit on feedback can last an hour, which a report behind it does not have.
            if (
                item.kind !== 'feedback' ||
                failures.get(item.id).code !== 'too-soon'
            ) {
                break;
            }
        }

        return null;
    }

    function settle({ id }, outcome) {
        failures.delete(id);
        dispatch(itemSettled({ ...outcome, id, settledAt: clock.now() }));
    }

    function noteFailure(item, code) {
        if (REJECTIONS.includes(code)) {
            settle(item, { errorCode: code, syncState: 'rejected' });
            dispatch(
                messageShown({
                    key: `community:errors.${code}`,
                    tone: 'warning',
                }),
            );

            return;
        }

        const last = failures.get(item.id);
        const waitMs = last
            ? Math.min(2 * last.waitMs, LONGEST_RETRY_MS)
            : FIRST_RETRY_MS;

        failures.set(item.id, { at: clock.now(), code, waitMs });
    }

    async function send(item) {
        try {
            await saver.flush();

            const reply = await api.post(CALLS[item.kind], item.body, {
                uid: item.uid,
            });

            // A network's own sign-in page answers 200 too.
            if (!isPlainObject(reply)) throw new AppError('server');

            settle(item, { hazardId: reply.hazardId, syncState: 'sent' });

            if (item.kind !== 'feedback') livePoller.pollSoon();
        } catch (error) {
            noteFailure(item, error.code);
        }
    }

    async function sendAllDue() {
        isSending = true;

        for (let item = findDue(); item; item = findDue()) await send(item);

        isSending = false;
    }

    return {
        forgetFailures: () => failures.clear(),
        /** Gives a promise only if it began to send. */
        sendIfDue: () => !isSending && findDue() !== null && sendAllDue(),
    };
}
