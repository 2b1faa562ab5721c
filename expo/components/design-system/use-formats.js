import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { createFormats } from '../../lib/i18n/formats.js';

// Intl formatters are slow to build on Hermes, so every view shares one set a language.
const formatsOf = memoize((i18n) =>
    memoize((language) => createFormats(i18n.getFixedT(language), language)),
);

export function useFormats() {
    const { i18n } = useTranslation();

    return formatsOf(i18n)(i18n.language);
}
