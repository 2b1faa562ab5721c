import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { undoSilence } from '../../lib/store/trips/silence-thunks.js';
import { selectSilences } from '../../lib/store/trips/silences-slice.js';
import { Button } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { Row } from '../design-system/row.js';
import { useFormats } from '../design-system/use-formats.js';

export function SilenceSettings() {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const formats = useFormats();
    const silences = useSelector(selectSilences);

    return (
        <Section label={t('trips:notMyRoad')} testID="silence-settings">
            {silences.length === 0 && (
                <Row
                    detail={t('silences.emptyBody')}
                    glyph={BellOff}
                    title={t('silences.emptyTitle')}
                    tone="muted"
                />
            )}
            {silences.map((silence) => (
                <Row
                    detail={`${formats.date(silence.createdAt)} · ${silence.hazard.lat.toFixed(4)}, ${silence.hazard.lon.toFixed(4)}`}
                    key={silence.id}
                    title={t(`hazards:types.${silence.hazard.type}`)}
                    trailing={
                        <Button
                            label={t('silences.undo')}
                            onPress={() => dispatch(undoSilence(silence))}
                            testID="silence-undo-button"
                            variant="secondary"
                        />
                    }
                />
            ))}
        </Section>
    );
}
