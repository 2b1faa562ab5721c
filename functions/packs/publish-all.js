import { logger } from 'firebase-functions';
import { COUNTRIES } from '../shared/countries.js';
import { publishCountry } from './publish-country.js';

function logInvalid({ country, invalid }) {
    for (const { id, reason } of invalid) {
        logger.warn(`Hazard ${id} of ${country} is invalid: ${reason}`);
    }
}

/** Publishes each changed country. One that fails is reported after the others have had their turn. */
export async function publishAll(
    services,
    { countries = COUNTRIES, onPublished = logInvalid } = {},
) {
    const failures = [];

    for (const country of countries) {
        try {
            onPublished({
                country,
                ...(await publishCountry(services, country)),
            });
        } catch (cause) {
            failures.push(
                new Error(`${country} was not published: ${cause.message}`, {
                    cause,
                }),
            );
        }
    }

    if (failures.length > 0) {
        throw new AggregateError(
            failures,
            failures.map(({ message }) => message).join('\n'),
        );
    }
}
