import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { playingTime } from '../../lib/dashcam/playing-time.js';
import { selectFilmingTake } from '../../lib/store/dashcam/dashcam-selectors.js';
import { Text } from '../design-system/text.js';
import { FIXED_COLORS } from '../design-system/theme.js';
import { useServices } from '../design-system/use-services.js';

function TakeTimer({ take }) {
    const { t } = useTranslation('dashcam');
    const { clock } = useServices();
    const [round, setRound] = useState(0);
    const elapsedS = Math.round(
        (clock.now() - Date.parse(take.startedAt)) / SECOND_MS,
    );

    useEffect(
        () => clock.after(SECOND_MS, () => setRound(round + 1)),
        [clock, round],
    );

    return (
        <View
            className="m-3 flex-row items-center gap-2 self-start rounded-full px-3 py-1"
            style={{ backgroundColor: FIXED_COLORS.black }}
            testID="recording-timer"
        >
            <View
                className="size-2.5 rounded-full"
                style={{ backgroundColor: FIXED_COLORS.hudAlert }}
            />
            <Text style={{ color: FIXED_COLORS.white }} variant="number">
                {t('mark')} {playingTime(clamp(elapsedS, 0, take.durationS))}
            </Text>
        </View>
    );
}

export function RecordingOverlay() {
    const take = useSelector(selectFilmingTake);

    return take && <TakeTimer key={take.id} take={take} />;
}
