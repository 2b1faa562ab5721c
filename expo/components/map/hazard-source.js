import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { createMarkerLoader } from '../../lib/map/create-marker-loader.js';
import { toPlace } from '../../lib/map/geojson.js';
import { nearestFeature } from '../../lib/map/marker-features.js';
import { viewArea } from '../../lib/map/view-area.js';
import { selectLiveReports } from '../../lib/store/community/live-slice.js';
import { selectObjects } from '../../lib/store/objects/objects-slice.js';
import { useIsShown } from '../design-system/use-is-shown.js';
import { useServices } from '../design-system/use-services.js';
import { MapSource, PlaceSource } from './map-canvas.js';
import { hazardLayers, selectionLayers } from './map-layers.js';

const selectLooseHazards = createSelector(
    [selectObjects, selectLiveReports],
    (objects, reports) => [...objects, ...reports],
);

/** The packs' hazards, personal objects and live reports around a camera. */
export function HazardSource({
    camera,
    onPressCluster,
    onPressHazard,
    selectedId,
    shownTypes,
}) {
    const services = useServices();
    const isShown = useIsShown();
    const size = useWindowDimensions();
    const looseHazards = useSelector(selectLooseHazards);
    const packs = useSelector((state) => state.packs.installed);
    const [loader] = useState(() => createMarkerLoader(services));
    const [features, setFeatures] = useState([]);
    const selected = features.find(
        ({ properties }) => selectedId && properties.id === selectedId,
    );

    useEffect(() => {
        let isWanted = true;

        if (isShown) {
            loader
                .markersIn(viewArea(camera, size), shownTypes, looseHazards)
                .then((markers) => isWanted && setFeatures(markers));
        }

        return () => void (isWanted = false);
    }, [camera, isShown, loader, looseHazards, packs, shownTypes, size]);

    async function press(touched, place) {
        const { properties } = nearestFeature(touched, place);

        if (!properties.id) return onPressCluster(properties);

        const hazard = await loader.hazardOf(properties, looseHazards);

        if (hazard) onPressHazard(hazard);
    }

    // The source gets one handler for life, since a new one would send its features to the map again.
    const latestPress = useRef(press);
    const onPress = useCallback(
        (...event) => latestPress.current(...event),
        [],
    );

    useEffect(() => void (latestPress.current = press));

    return (
        <>
            <PlaceSource
                id="selection"
                layersFor={selectionLayers}
                place={selected && toPlace(selected.geometry.coordinates)}
            />
            <MapSource
                features={features}
                id="hazards"
                layersFor={hazardLayers}
                onPress={onPress}
            />
        </>
    );
}
