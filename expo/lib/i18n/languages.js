/** Each language under its own name. */
export const LANGUAGE_NAMES = {
    en: 'English',
    ru: 'Русский',
    uk: 'Українська',
    de: 'Deutsch',
    fi: 'Suomi',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Our languages among tags such as `de-AT` or `ru_RU`, in the tags' order. */
export function ourLanguagesIn(tags) {
    return tags
        .map((tag) => tag.toLowerCase().split(/[-_]/)[0])
        .filter((code) => LANGUAGES.includes(code));
}
