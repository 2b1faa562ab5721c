import { DAY_MS } from '../shared/time.js';

/** The ISO week in UTC, such as `2027-W01`. A week belongs to the year that holds its Thursday. */
export function isoWeekOf(timeMs) {
    const daysSinceMonday = (new Date(timeMs).getUTCDay() + 6) % 7;
    const thursdayMs = timeMs + (3 - daysSinceMonday) * DAY_MS;
    const year = new Date(thursdayMs).getUTCFullYear();
    const week = Math.floor((thursdayMs - Date.UTC(year)) / (7 * DAY_MS)) + 1;

    return `${year}-W${String(week).padStart(2, '0')}`;
}
