import { InvalidArgumentError, Option } from 'commander';
import { COUNTRIES } from '../functions/shared/countries.js';

export function countryOption() {
    const choices = `one of ${COUNTRIES.join(', ')}`;

    return new Option('--country <code>', choices).argParser((code) => {
        if (!COUNTRIES.includes(code.toUpperCase())) {
            throw new InvalidArgumentError(`Use ${choices}.`);
        }

        return code.toUpperCase();
    });
}
