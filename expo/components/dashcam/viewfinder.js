import { useDrawerProgress } from '@react-navigation/drawer';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useContext, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';
import { selectCameraMode } from '../../lib/store/dashcam/dashcam-selectors.js';
import { Icon } from '../design-system/icon.js';
import { useIsShown } from '../design-system/use-is-shown.js';
import { PlacePreviewContext } from './recorder-host.js';

// The drawer's status changes only once a swipe has ended.
function useIsDrawerOut() {
    const progress = useDrawerProgress();
    const [isOut, setIsOut] = useState(false);

    useAnimatedReaction(
        () => progress.value > 0.01,
        (now, before) => {
            if (now !== before) scheduleOnRN(setIsOut, now);
        },
        [progress],
    );

    return isOut;
}

/** The place over which the host lays the camera view, for as long as nothing else should cover it. */
export function Viewfinder() {
    const placePreview = useContext(PlacePreviewContext);
    const slot = useRef(null);
    const [layout, setLayout] = useState(null);
    const { width: windowWidth } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isOff = useSelector(selectCameraMode) === 'off';
    const isDrawerOut = useIsDrawerOut();
    const isClear = useIsShown() && !isDrawerOut;

    useEffect(() => {
        let isCurrent = isClear;

        slot.current.measure((x, y, width, height, left, top) => {
            if (isCurrent && width > 0 && height > 0) {
                placePreview({ height, left, top, width });
            }
        });

        return () => {
            isCurrent = false;
            placePreview(null);
        };
    }, [insets, isClear, layout, placePreview, windowWidth]);

    return (
        <View
            className="flex-1 items-center justify-center rounded-card bg-inset"
            onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
            ref={slot}
            testID="viewfinder"
        >
            <Icon glyph={isOff ? VideoOff : Video} size={32} tone="muted" />
        </View>
    );
}
