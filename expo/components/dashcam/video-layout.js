import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscape } from '../design-system/use-is-landscape.js';

/** A video and its controls stay in place, above or beside the children, which scroll. */
export function VideoLayout({ children, controls, video }) {
    const isLandscape = useIsLandscape();
    const { height } = useWindowDimensions();
    const { bottom } = useSafeAreaInsets();

    return (
        <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
            <View
                className={`gap-3 ${isLandscape ? 'flex-1 pl-4' : 'w-full max-w-[680px] self-center px-4'}`}
                style={{ paddingBottom: 12 + (isLandscape ? bottom : 0) }}
            >
                <View
                    style={
                        isLandscape
                            ? { flex: 1 }
                            : { height: Math.round(height * 0.27) }
                    }
                >
                    {video}
                </View>
                {controls}
            </View>
            <View className="flex-1">{children}</View>
        </View>
    );
}
