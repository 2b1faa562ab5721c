import { DAY_MS, HOUR_MS, MINUTE_MS } from '@farbeam/functions/shared/time.js';

export const BYTES_PER_MB = 1024 * 1024;

/** Numbers, units and dates as a language writes them. Times are ISO strings or milliseconds. */
export function createFormats(t, language) {
    // All nine countries put the day first and use the 24-hour clock.
    const locale = language === 'en' ? 'en-GB' : language;
    const whole = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
    const tenths = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

    function dateFormat(options) {
        const format = new Intl.DateTimeFormat(locale, options);

        return (time) => format.format(new Date(time));
    }

    function withUnit(unit, value, format = whole) {
        return t(`common:units.${unit}`, { value: format.format(value) });
    }

    function distance(distanceM) {
        if (Math.round(distanceM) < 1000) return withUnit('metres', distanceM);

        return withUnit(
            'kilometres',
            distanceM / 1000,
            distanceM < 1e6 ? tenths : whole,
        );
    }

    const day = { day: 'numeric', month: 'short', year: 'numeric' };
    const minute = { hour: '2-digit', minute: '2-digit' };

    return {
        ago(elapsedMs) {
            if (elapsedMs < MINUTE_MS) return t('common:ago.now');
            if (elapsedMs < HOUR_MS) {
                return t('common:ago.minutes', {
                    count: Math.floor(elapsedMs / MINUTE_MS),
                });
            }
            if (elapsedMs < DAY_MS) {
                return t('common:ago.hours', {
                    count: Math.floor(elapsedMs / HOUR_MS),
                });
            }

            return t('common:ago.days', {
                count: Math.floor(elapsedMs / DAY_MS),
            });
        },
        bytes(sizeBytes) {
            if (sizeBytes < BYTES_PER_MB) {
                return withUnit('kilobytes', Math.ceil(sizeBytes / 1024));
            }
            if (sizeBytes < 1024 * BYTES_PER_MB) {
                return withUnit('megabytes', sizeBytes / BYTES_PER_MB, tenths);
            }

            return withUnit(
                'gigabytes',
                sizeBytes / BYTES_PER_MB / 1024,
                tenths,
            );
        },
        date: dateFormat(day),
        dateTime: dateFormat({ ...day, ...minute }),
        distance,
        duration(durationS) {
            if (Math.round(durationS) < 60) {
                return withUnit('seconds', durationS);
            }

            const minutes = Math.round(durationS / 60);

            if (minutes < 60) return withUnit('minutes', minutes);

            return `${withUnit('hours', Math.floor(minutes / 60))} ${withUnit('minutes', minutes % 60)}`;
        },
        roughDistance: (distanceM) => distance(Math.round(distanceM / 10) * 10),
        number: (value) => whole.format(value),
        speed: (speedKmh) => withUnit('kmh', speedKmh),
        time: dateFormat(minute),
        timeWithSeconds: dateFormat({ ...minute, second: '2-digit' }),
    };
}
