import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectSignal } from '../../lib/store/drive/drive-selectors.js';
import { messageShown } from '../../lib/store/status/status-slice.js';
import { IconButton } from '../design-system/button.js';

function MapButton(props) {
    return <IconButton isFloating size={48} {...props} />;
}

function FollowButton({ camera }) {
    const { t } = useTranslation('map');
    const dispatch = useDispatch();
    const signal = useSelector(selectSignal);
    const hasPosition = signal === 'good';
    const isFollowing = hasPosition && camera.isFollowing;
    const idleGlyph = hasPosition ? Locate : LocateOff;

    function follow() {
        camera.startFollowing();

        if (!hasPosition) {
            dispatch(
                messageShown({
                    key: `map:noPosition.${signal === 'off' ? 'off' : 'waiting'}`,
                    tone: 'warning',
                }),
            );
        }
    }

    return (
        <MapButton
            glyph={isFollowing ? LocateFixed : idleGlyph}
            label={t(isFollowing ? 'following' : 'follow')}
            onPress={follow}
            testID="map-follow-button"
            variant={isFollowing ? 'primary' : 'secondary'}
        />
    );
}

export function MapButtons({ camera, onAdd }) {
    const { t } = useTranslation('map');

    return (
        <View className="gap-2 self-end">
            {onAdd && (
                <MapButton
                    glyph={MapPinPlus}
                    label={t('placing.start')}
                    onPress={onAdd}
                    testID="map-add-button"
                />
            )}
            <MapButton
                glyph={Plus}
                label={t('zoomIn')}
                onPress={() => camera.zoomBy(1)}
                testID="map-zoom-in-button"
            />
            <MapButton
                glyph={Minus}
                label={t('zoomOut')}
                onPress={() => camera.zoomBy(-1)}
                testID="map-zoom-out-button"
            />
            <FollowButton camera={camera} />
        </View>
    );
}
