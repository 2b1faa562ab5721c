import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { wordAnnouncement } from '../../voice/phrases.js';
import { createI18n } from '../create-i18n.js';
import { createFormats } from '../formats.js';
import { LANGUAGES } from '../languages.js';
import { TRANSLATIONS } from '../translations.js';

const i18n = createI18n();

function textsOf(language) {
    const system = JSON.parse(
        readFileSync(
            new URL(`../../../locales/${language}.json`, import.meta.url),
            'utf8',
        ),
    );

    return flattenObject({ ...TRANSLATIONS[language], system });
}

function placeholdersIn(text) {
    return uniq(text.match(/{{\w+/g) ?? []).sort();
}

for (const language of LANGUAGES) {
    test(`${language} has every key, plural form and placeholder`, () => {
        const { pluralCategories } = new Intl.PluralRules(
            language,
        ).resolvedOptions();
        const expected = Object.entries(textsOf('en'))
            .filter(([key]) => !key.endsWith('_one'))
            .flatMap(([key, text]) =>
                (key.endsWith('_other') ? pluralCategories : ['']).map(
                    (form) => [
                        key.replace(/_other$/, `_${form}`),
                        placeholdersIn(text),
                    ],
                ),
            );

        assert.deepEqual(
            mapValues(textsOf(language), placeholdersIn),
            Object.fromEntries(expected),
        );
        assert.ok(
            Object.values(textsOf(language)).every(
                (text) => text.trim() !== '',
            ),
        );
    });
}

test('a warning is worded in each language', () => {
    const announcement = {
        distanceM: 288,
        hazards: [
            {
                controls: [],
                lanes: [1, 2, 4],
                speedLimit: 60,
                type: 'fixed_speed',
            },
        ],
        stage: 'approach',
    };

    assert.deepEqual(
        LANGUAGES.map((language) =>
            wordAnnouncement(i18n.getFixedT(language), announcement),
        ),
        [
            'Speed camera, lanes 1–2, 4, in 300 metres. Limit 60.',
            'Камера скорости, полосы 1–2, 4, через 300 метров. Ограничение 60.',
            'Камера швидкості, смуги 1–2, 4, через 300 метрів. Обмеження 60.',
            'Blitzer, Spuren 1–2, 4, in 300 Metern. Tempo 60!',
            'Nopeuskamera, kaistat 1–2, 4, 300 metriä. Rajoitus 60!',
        ],
    );
});

test('numbers, dates and plurals follow the language', () => {
    const written = (language) => {
        const formats = createFormats(i18n.getFixedT(language), language);

        return [
            formats.distance(12_340),
            formats.date(new Date(2027, 2, 5)),
            formats.ago(22 * 60_000),
        ]
            .join('; ')
            .replace(/\s/g, ' ');
    };

    assert.equal(written('en'), '12.3 km; 5 Mar 2027; 22 minutes ago');
    assert.equal(written('de'), '12,3 km; 5. März 2027; vor 22 Minuten');
    assert.equal(written('uk'), '12,3 км; 5 бер. 2027 р.; 22 хвилини тому');
});
