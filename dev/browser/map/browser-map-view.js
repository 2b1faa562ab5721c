import {
    lazy,
    Suspense,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { View } from 'react-native';
import { BrowserSource, MapContext } from './browser-source.js';
import { createBrowserMap, moveMap } from './create-browser-map.js';

const Backdrop = lazy(async () => ({
    default: (await import('./backdrop.js')).Backdrop,
}));

/** Draws the app's own layers with maplibre, over a backdrop that needs no token or network. */
export function BrowserMapView({
    background,
    children,
    images,
    initialCamera,
    label,
    onCameraChange,
    onLongPress,
    ref,
    scheme,
    testID,
}) {
    const container = useRef(null);
    const firstCamera = useRef(initialCamera);
    const [map, setMap] = useState(null);
    const reportCamera = useEffectEvent((camera) => onCameraChange?.(camera));
    const reportLongPress = useEffectEvent((place) => onLongPress?.(place));

    useEffect(() => {
        const element = container.current;
        const creating = createBrowserMap(element, {
            images,
            onCameraChange: (camera) => reportCamera(camera),
            onLongPress: (place) => reportLongPress(place),
        });

        creating.then((created) => {
            moveMap(created.resize(), firstCamera.current, 0);
            // Browser tests ask the map what it has drawn.
            element.map = created;
            setMap(created);
        });

        return () => void creating.then((created) => created.remove());
    }, [images]);

    useEffect(
        () => map?.getCanvas().setAttribute('aria-label', label),
        [label, map],
    );
    useImperativeHandle(
        ref,
        () => ({
            moveTo(camera, durationMs) {
                if (map) moveMap(map, camera, durationMs);
                else firstCamera.current = camera;
            },
        }),
        [map],
    );

    return (
        <View style={{ backgroundColor: background, flex: 1 }}>
            <div
                data-testid={testID}
                ref={container}
                style={{
                    inset: 0,
                    overflow: 'hidden',
                    position: 'absolute',
                    touchAction: 'none',
                }}
            />
            {map && (
                <MapContext value={map}>
                    <Suspense>
                        <Backdrop scheme={scheme} />
                        {children}
                    </Suspense>
                </MapContext>
            )}
        </View>
    );
}

BrowserMapView.Source = BrowserSource;
