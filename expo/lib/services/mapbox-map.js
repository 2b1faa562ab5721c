import { Camera, Images, MapView } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { toPlace } from '../map/geojson.js';
import { FIT_PADDING, MAX_ZOOM, MIN_ZOOM } from '../map/zooms.js';
import { useMapboxStyle } from './mapbox-style.js';

const LOGO_WIDTH = 88;
const MARGIN = 8;

function toStop({ bounds, lat, lon, zoom }) {
    // Padding stays with the camera until it is set again.
    const room = bounds ? FIT_PADDING : 0;
    const padding = {
        paddingBottom: room,
        paddingLeft: room,
        paddingRight: room,
        paddingTop: room,
    };

    return bounds
        ? { bounds: { ne: bounds.slice(2), sw: bounds.slice(0, 2) }, padding }
        : { centerCoordinate: [lon, lat], padding, zoomLevel: zoom };
}

export function MapboxMap({
    children,
    images,
    initialCamera,
    label,
    language,
    onCameraChange,
    onLongPress,
    prepare,
    ref,
    testID,
    ...styling
}) {
    const camera = useRef(null);
    const [isPrepared, setIsPrepared] = useState(false);
    const [firstStop, setFirstStop] = useState(() => toStop(initialCamera));

    useEffect(() => void prepare().then(() => setIsPrepared(true)), [prepare]);
    useImperativeHandle(
        ref,
        () => ({
            moveTo(target, durationMs) {
                if (!camera.current) return setFirstStop(toStop(target));

                camera.current.setCamera({
                    ...toStop(target),
                    animationDuration: durationMs,
                    animationMode: 'easeTo',
                });
            },
        }),
        [],
    );

    const styleProps = useMapboxStyle(styling);

    function reportCamera({ gestures, properties }) {
        onCameraChange?.({
            ...toPlace(properties.center),
            isByHand: Boolean(gestures?.isGestureActive),
            zoom: properties.zoom,
        });
    }

    if (!isPrepared) return null;

    return (
        <MapView
            accessibilityLabel={label}
            attributionPosition={{ bottom: MARGIN, left: MARGIN + LOGO_WIDTH }}
            localizeLabels={{ locale: language }}
            logoPosition={{ bottom: MARGIN, left: MARGIN }}
            onCameraChanged={reportCamera}
            onLongPress={({ geometry }) =>
                onLongPress?.(toPlace(geometry.coordinates))
            }
            // The first move can come before the native view has been told to report moves.
            onMapIdle={({ properties }) => reportCamera({ properties })}
            pitchEnabled={false}
            projection="mercator"
            requestDisallowInterceptTouchEvent
            rotateEnabled={false}
            scaleBarEnabled={false}
            style={{ flex: 1 }}
            // Android's surface view ignores rounded corners and screen transitions.
            surfaceView={false}
            testID={testID}
            {...styleProps}
        >
            <Camera
                defaultSettings={firstStop}
                maxZoomLevel={MAX_ZOOM}
                minZoomLevel={MIN_ZOOM}
                ref={camera}
            />
            <Images images={images} />
            {children}
        </MapView>
    );
}
