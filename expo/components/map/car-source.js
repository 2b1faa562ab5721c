import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { pointFeature } from '../../lib/map/geojson.js';
import { selectPosition } from '../../lib/store/drive/drive-selectors.js';
import { useIsShown } from '../design-system/use-is-shown.js';
import { MapSource } from './map-canvas.js';
import { carLayers } from './map-layers.js';

/** The one part of the Map screen that a GPS fix renders again. */
export function CarSource({ isFollowed, onFollow }) {
    const isShown = useIsShown();
    const { heading, lat, lon } =
        useSelector((state) => (isShown ? selectPosition(state) : null)) ?? {};
    const follow = useEffectEvent(onFollow);
    const features = useMemo(
        () =>
            lat === undefined
                ? []
                : [
                      pointFeature(
                          { lat, lon },
                          {
                              heading: heading ?? 0,
                              image:
                                  heading === null
                                      ? 'car-still'
                                      : 'car-heading',
                          },
                      ),
                  ],
        [heading, lat, lon],
    );

    useEffect(() => {
        if (isFollowed && lat !== undefined) follow({ lat, lon });
    }, [isFollowed, lat, lon]);

    return <MapSource features={features} id="car" layersFor={carLayers} />;
}
