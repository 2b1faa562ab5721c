import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../design-system/button.js';
import { EmptyState } from '../design-system/empty-state.js';

export function UnreadableTrip({ onRetry }) {
    const { t } = useTranslation('trips');

    return (
        <EmptyState glyph={FileX} title={t('unreadable')} tone="danger">
            <Button label={t('common:retry')} onPress={onRetry} />
        </EmptyState>
    );
}
