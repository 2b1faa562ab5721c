import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { vote } from '../../lib/store/community/outbox-thunks.js';
import { selectReportInQuestion } from '../../lib/store/community/still-there.js';
import { messageShown } from '../../lib/store/status/status-slice.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { IconTile } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { VOTE_GLYPHS } from '../hazards/community-looks.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';

const ROOMY_HEIGHT = 700;

export function StillTherePrompt() {
    const { t } = useTranslation('community');
    const dispatch = useDispatch();
    const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
    const hazard = useSelector(selectReportInQuestion);

    function answer(value) {
        dispatch(vote(hazard, value));
        dispatch(messageShown({ key: 'community:stillThere.thanks' }));
    }

    if (!hazard) return null;

    return (
        <Card
            className={isRoomy ? 'gap-3 p-3' : 'gap-2 p-2'}
            testID="still-there"
        >
            <View className="flex-row items-center gap-2 px-1" role="alert">
                <IconTile
                    size={isRoomy ? 36 : 28}
                    {...HAZARD_LOOKS[hazard.type]}
                />
                <Text
                    className="flex-1"
                    variant={isRoomy ? 'header' : 'strong'}
                >
                    {t(`hazards:types.${hazard.type}`)}. {t('stillThere.title')}
                </Text>
            </View>
            <View className="flex-row gap-2">
                {Object.entries(VOTE_GLYPHS).map(([value, glyph]) => (
                    <Button
                        className={`flex-1 ${isRoomy ? 'h-[72px]' : ''}`}
                        glyph={glyph}
                        isLarge
                        key={value}
                        label={t(`stillThere.${value}`)}
                        onPress={() => answer(value)}
                        testID={`still-there-${value}-button`}
                        variant={value === 'confirm' ? 'primary' : 'secondary'}
                    />
                ))}
            </View>
        </Card>
    );
}
