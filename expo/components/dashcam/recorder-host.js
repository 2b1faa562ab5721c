import { createContext, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../design-system/use-services.js';
import { RecordingOverlay } from './recording-overlay.js';

/** Takes the window frame in which to show the camera, or null to put it away. */
export const PlacePreviewContext = createContext(null);

// A camera view that is detached, empty or never drawn stops delivering frames.
const PUT_AWAY = { height: 2, left: 0, opacity: 0.01, top: 0, width: 2 };

/** Holds the one camera view outside the navigator, so that recording outlives every screen. */
export function RecorderHost({ children }) {
    const { Preview } = useServices().recorder;
    const [frame, setFrame] = useState(null);

    return (
        <PlacePreviewContext value={setFrame}>
            {children}
            <View
                className="absolute overflow-hidden rounded-card"
                collapsable={false}
                style={{ pointerEvents: 'none', ...(frame ?? PUT_AWAY) }}
                testID="camera-view"
            >
                <View
                    aria-hidden
                    className="absolute inset-0"
                    collapsable={false}
                >
                    <Preview />
                </View>
                {frame && <RecordingOverlay />}
            </View>
        </PlacePreviewContext>
    );
}
