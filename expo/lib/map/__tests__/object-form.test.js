import assert from 'node:assert/strict';
import { test } from 'node:test';
import { objectFormSchema, toFormValues } from '../object-form.js';

const parse = (values) =>
    objectFormSchema.safeParse({ ...toFormValues({}), ...values });

test('an untouched form gives an object for every lane and direction, with no limit', () => {
    assert.deepEqual(parse({}).data, {
        bothDirections: true,
        direction: null,
        lanes: null,
        note: '',
        speedLimit: null,
        type: 'fixed_speed',
    });
});

test('an object comes through the form unchanged', () => {
    const fields = {
        bothDirections: false,
        direction: 359,
        lanes: [2, 10],
        note: '<b>Лоси</b>',
        speedLimit: 70,
        type: 'wild_animals',
    };

    assert.deepEqual(parse(toFormValues(fields)).data, fields);
});

test('an impossible limit or an overlong note is refused at its own field', () => {
    for (const speedLimit of ['0', '4', '201', '-60', '60.5', '1e2', 'fast']) {
        assert.deepEqual(parse({ speedLimit }).error.issues[0].path, [
            'speedLimit',
        ]);
    }

    assert.deepEqual(parse({ note: 'x'.repeat(201) }).error.issues[0].path, [
        'note',
    ]);
});
