import { MINUTE_MS, toIso } from '@farbeam/functions/shared/time.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from '../../../../dev/stand-ins/virtual-clock.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { renderOnPhone } from '../../../../test/phone/render-on-phone.js';
import { BYTES_PER_MB } from '../../../lib/i18n/formats.js';
import {
    protectClip,
    saveTake,
} from '../../../lib/store/dashcam/clip-thunks.js';
import { selectClips } from '../../../lib/store/dashcam/dashcam-selectors.js';
import { DashcamSettings } from '../../settings/dashcam-settings.js';
import { ClipOfMoment, TripClips } from '../../trips/trip-clips.js';
import ClipScreen from '../clip-screen.js';

async function press(testId) {
    fireEvent.press(screen.getAllByTestId(testId)[0]);
    await act(settle);
}

/** One trip's clips, a minute each from `START_MS`. */
async function startWithClips(count, sizeMB = 1) {
    const phone = await startVirtualPhone();

    for (let index = 0; index < count; index += 1) {
        await phone.files.write('take.mov', { size: sizeMB * BYTES_PER_MB });
        await phone.dispatch(
            saveTake(await phone.files.uri('take.mov'), {
                durationS: 60,
                id: `clip-${index}`,
                startedAt: toIso(START_MS + index * MINUTE_MS),
                tripId: 'trip',
            }),
        );
    }

    return phone;
}

test('a trip with 200 clips shows them a few at a time, and one with none shows nothing', async () => {
    renderOnPhone(
        await startWithClips(200),
        <>
            <TripClips tripId="trip" />
            <TripClips tripId="another" />
        </>,
    );
    expect(screen.getByTestId('trip-clips')).toHaveTextContent(/^200 clips/);
    expect(screen.getAllByTestId('trip-clip')).toHaveLength(5);

    await press('trip-clips-more-button');
    expect(screen.getAllByTestId('trip-clip')).toHaveLength(30);
});

test('a minute that spans two clips offers both, to protect and to share', async () => {
    const phone = await startWithClips(4);

    renderOnPhone(phone, <ClipOfMoment atMs={START_MS + 1.5 * MINUTE_MS} />);
    await press('moment-clip-protect-button');
    await press('moment-clip-share-button');

    expect(screen.getAllByTestId('moment-clip')).toHaveLength(2);
    expect(
        phone.select(selectClips).filter((clip) => clip.protected),
    ).toMatchObject([{ id: 'clip-1' }]);
    expect(phone.device.requests).toMatchObject([
        { mimeType: 'video/quicktime', uri: expect.stringContaining('clip-1') },
    ]);
});

test('the minute after the last clip has none', async () => {
    renderOnPhone(
        await startWithClips(1),
        <ClipOfMoment atMs={START_MS + MINUTE_MS} />,
    );

    expect(screen.getByText('No clip of that moment')).toBeOnTheScreen();
});

test('lowering the cap says first what it will delete', async () => {
    const phone = await startWithClips(8, 100);
    const oldestIds = () =>
        phone
            .select(selectClips)
            .slice(-2)
            .map(({ id }) => id);

    await phone.dispatch(protectClip('clip-0', true));
    renderOnPhone(phone, <DashcamSettings />);

    await press('setting-storage-cap-mb-512');
    expect(screen.getByTestId('confirm-dialog')).toHaveTextContent(
        /Delete 3 clips\?.*300\sMB/,
    );
    await press('confirm-cancel-button');
    expect(oldestIds()).toEqual(['clip-1', 'clip-0']);

    await press('setting-storage-cap-mb-512');
    await press('confirm-yes-button');
    expect(oldestIds()).toEqual(['clip-4', 'clip-0']);
});

test('a clip that no longer exists says so', async () => {
    renderOnPhone(
        await startWithClips(0),
        <ClipScreen route={{ params: { clipId: 'clip-0' } }} />,
    );

    expect(screen.getByText('This clip is gone')).toBeOnTheScreen();
});
