import assert from 'node:assert/strict';
import { test } from 'node:test';
import { vote } from '../outbox-thunks.js';
import { selectReportInQuestion } from '../still-there.js';
import { postAt, startCommunityPhone } from './community-phone.js';

const POST = postAt(400);

async function startBeforePost() {
    const phone = await startCommunityPhone({ server: { reports: [POST] } });

    return {
        ...phone,
        async questionAfter(...legs) {
            await phone.drive(legs.flat());

            return phone.select(selectReportInQuestion);
        },
    };
}

test('the question comes at the first standstill after the report, and at no other time', async () => {
    const { car, questionAfter } = await startBeforePost();

    assert.equal(await questionAfter(car.drive(36, 380), car.stand(5)), null);
    assert.equal(await questionAfter(car.run(50, 9 * 60)), null);
    assert.deepEqual(await questionAfter(car.stand(5)), POST);
    assert.equal(await questionAfter(car.run(20, 5)), null);
    assert.equal(await questionAfter(car.stand(5)), null);
});

test('there is no question more than ten minutes on', async () => {
    const { car, questionAfter } = await startBeforePost();

    assert.equal(await questionAfter(car.run(50, 11 * 60), car.stand(5)), null);
});

test('there is no question for a driver who turned off first', async () => {
    const { car, questionAfter } = await startBeforePost();

    assert.equal(
        await questionAfter(
            car.drive(36, 250),
            car.turn(90),
            car.drive(36, 200),
            car.stand(5),
        ),
        null,
    );
});

const EXCUSES = {
    'has voted': ({ dispatch }) => dispatch(vote(POST, 'dismiss')),
    'is signed out': ({ tools }) => tools.auth.signOut(),
};

for (const [excuse, prepare] of Object.entries(EXCUSES)) {
    test(`there is no question for a driver who ${excuse}`, async () => {
        const phone = await startBeforePost();

        await prepare(phone);

        assert.equal(
            await phone.questionAfter(
                phone.car.drive(36, 600),
                phone.car.stand(5),
            ),
            null,
        );
    });
}
