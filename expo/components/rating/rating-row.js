import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../design-system/row.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';

const PODIUM_PLACES = 3;

function Place({ rank }) {
    const isOnPodium = rank <= PODIUM_PLACES;

    return (
        <View
            className={`h-9 min-w-9 items-center justify-center rounded-full px-1 ${isOnPodium ? 'bg-accent' : 'bg-transparent'}`}
        >
            <Text tone={isOnPodium ? 'onFill' : 'muted'} variant="number">
                {rank}
            </Text>
        </View>
    );
}

export function RatingRow({ row: { displayName, isOwn, rank, rating } }) {
    const { t } = useTranslation('community');
    const formats = useFormats();

    return (
        <View className={isOwn ? 'bg-accent-soft' : 'bg-card'}>
            <Row
                detail={isOwn && t('rating.you')}
                leading={<Place rank={rank} />}
                testID={isOwn ? 'rating-own-row' : 'rating-row'}
                title={displayName}
                trailing={
                    <Text variant="number">{formats.number(rating)}</Text>
                }
            />
        </View>
    );
}
