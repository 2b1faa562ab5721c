// expo-video ships no mock for Jest, and throws on import without its native module.
import { EventEmitter } from 'expo';
import { useMemo } from 'react';

export const VideoView = 'VideoView';

export function useVideoPlayer(uri) {
    return useMemo(
        () =>
            Object.assign(new EventEmitter(), {
                pause() {},
                status: 'readyToPlay',
                uri,
            }),
        [uri],
    );
}
