import { MINUTE_MS, SECOND_MS } from '@farbeam/functions/shared/time.js';
import { z } from 'zod';

const YEAR_FIRST = /^(\d{4})\D+(\d\d?)\D+(\d\d?)$/;
const DAY_FIRST =
    /^(\d\d?)[ .,/-]+(\d\d?)[ .,/-]+(\d{4}|\d\d)\.?$|^(\d\d)(\d\d)(\d{4}|\d\d)$/;
const TIME = /^(\d\d?)[ .,:-]?(\d\d)(?:[ .,:-]?(\d\d))?$/;

function numbersIn(pattern, text) {
    return pattern.exec(text.trim())?.slice(1).filter(Boolean).map(Number);
}

function readDate(text) {
    const [day, month, typedYear] =
        numbersIn(YEAR_FIRST, text)?.reverse() ??
        numbersIn(DAY_FIRST, text) ??
        [];
    const year = typedYear < 100 ? 2000 + typedYear : typedYear;
    const date = new Date(year, month - 1, day);

    return date.getDate() === day && date.getMonth() === month - 1
        ? [year, month - 1, day]
        : null;
}

function readTime(text) {
    const parts = numbersIn(TIME, text);

    return parts?.every((part, index) => part < (index === 0 ? 24 : 60))
        ? parts
        : null;
}

/** A fine's date, day first, and its time in the phone's zone, as the minute or second `{fromMs, toMs}` that they name. */
export const ticketTimeSchema = z
    .object({
        date: z.string().transform(readDate).refine(Boolean),
        time: z.string().transform(readTime).refine(Boolean),
    })
    .transform(({ date, time }) => {
        const fromMs = new Date(...date, ...time).getTime();

        return {
            fromMs,
            toMs: fromMs + (time.length === 3 ? SECOND_MS : MINUTE_MS),
        };
    });

export function typedDate(timeMs) {
    const date = new Date(timeMs);

    return [date.getDate(), date.getMonth() + 1, date.getFullYear()]
        .map((part) => String(part).padStart(2, '0'))
        .join('.');
}
