import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { noop } from 'es-toolkit';
import { createVirtualClock } from '../../../../../dev/stand-ins/virtual-clock.js';
import { START_MS } from '../../../../../dev/stand-ins/virtual-phone.js';
import { selectUpcoming } from '../../drive/drive-selectors.js';
import { selectLiveReports } from '../live-slice.js';
import { report } from '../outbox-thunks.js';
import { postAt, startCommunityPhone } from './community-phone.js';

test('in the background with timers frozen, fixes drive a poll a minute, and its reports warn', async () => {
    const clock = { ...createVirtualClock(START_MS), after: () => noop };
    const { car, drive, select, server } = await startCommunityPhone({
        device: { isInForeground: false },
        services: { clock },
    });

    await drive(car.run(36, 30));
    server.reports = [postAt(1500)];
    await drive(car.run(36, 100));

    assert.deepEqual(
        server.polls.map(({ sinceIso }) => sinceIso?.slice(14, 19)),
        [undefined, '00:01', '01:01'],
    );
    assert.deepEqual(select(selectUpcoming).hazards, server.reports);
});

test('the list keeps its identity until a poll changes it, and skips a report it cannot read', async () => {
    const reports = [postAt(5000), { ...postAt(6000), type: 'drone' }];
    const { clock, select, server } = await startCommunityPhone({
        server: { reports },
    });

    await clock.advance(1000);

    const before = select(selectLiveReports);

    await clock.advance(MINUTE_MS);
    assert.deepEqual(before, [postAt(5000)]);
    assert.equal(select(selectLiveReports), before);

    Object.assign(server, { removedIds: ['post-5000'], reports: [] });
    await clock.advance(MINUTE_MS);
    assert.deepEqual(select(selectLiveReports), []);
});

for (const hours of [-5, 0, 5]) {
    test(`with the phone’s clock ${hours} hours off, a report warns, and expires on time after an offline restart`, async () => {
        const first = await startCommunityPhone({
            phoneAheadMs: hours * HOUR_MS,
            server: { reports: [postAt(500)] },
        });

        await first.drive(first.car.drive(54, 300));
        assert.deepEqual(first.said(), ['Police post, in 300 metres.']);

        const { clock, select } = await startCommunityPhone({
            phoneAheadMs: (hours + 2) * HOUR_MS - 10_000,
            server: { failures: { realtime: 'offline' } },
            services: { files: first.files },
        });

        await clock.advance(9000);
        assert.equal(select(selectLiveReports).length, 1);
        await clock.advance(1000);
        assert.equal(select(selectLiveReports).length, 0);
    });
}

test('after the clock is set forward, the next poll asks for everything again', async () => {
    const { clock, server } = await startCommunityPhone();

    await clock.advance(1000);
    clock.jumpTo(START_MS + 3 * HOUR_MS);
    await clock.advance(1000);

    assert.deepEqual(server.polls, [{ country: 'RU' }, { country: 'RU' }]);
});

test('a driver’s own report is silent at the spot, and warns them the next time round', async () => {
    const { car, dispatch, drive, said, select, server } =
        await startCommunityPhone();

    await drive([...car.drive(36, 100), ...car.stand(3)]);
    dispatch(report('police_post'));
    server.reports = [postAt(130, { id: 'own' })];
    await drive([...car.stand(10), ...car.drive(36, 300)]);

    assert.equal(select(selectLiveReports).length, 1);
    assert.deepEqual(said(), []);

    await drive([
        ...car.turn(180),
        ...car.drive(36, 800),
        ...car.turn(180),
        ...car.drive(36, 400),
    ]);

    assert.deepEqual(said(), ['Police post, in 300 metres.']);
});

test('where reports are switched off the tap is refused, until a poll says that they are back', async () => {
    const { car, dispatch, drive, server } = await startCommunityPhone({
        server: { reportsOff: true },
    });

    await drive(car.run(50, 5));
    assert.deepEqual(dispatch(report('police_post')), {
        refusal: 'reports-off',
    });

    server.reportsOff = undefined;
    await drive(car.run(50, 60));

    assert.deepEqual(server.polls.at(-1), { country: 'RU' });
    assert.ok(dispatch(report('police_post')).itemId);
});
