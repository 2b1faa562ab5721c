import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { TRANSLATIONS } from './translations.js';

export function createI18n() {
    const i18n = createInstance();

    i18n.init({
        defaultNS: 'common',
        fallbackLng: 'en',
        initAsync: false,
        // Text goes to React and to the speech engine, never into HTML.
        interpolation: { escapeValue: false },
        lng: 'en',
        resources: TRANSLATIONS,
    });

    return i18n;
}
