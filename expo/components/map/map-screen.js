import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MenuButton, Screen } from '../design-system/screen.js';
import { useServices } from '../design-system/use-services.js';
import { CarSource } from './car-source.js';
import { HazardSheet } from './hazard-sheet.js';
import { HazardSource } from './hazard-source.js';
import { MapButtons } from './map-buttons.js';
import { MapCanvas, MapUnavailable } from './map-canvas.js';
import { NoPacksBanner } from './no-packs-banner.js';
import { ObjectSheet } from './object-sheet.js';
import { PlacingCard, PlacingPin } from './placing-overlay.js';
import { TypeFilters } from './type-filters.js';
import { useMapCamera } from './use-map-camera.js';

const MAP_MARGIN = 12;
// Mapbox's logo and attribution must stay in sight.
const ATTRIBUTION_HEIGHT = 24;
const styles = StyleSheet.create({
    overlay: { gap: 8, pointerEvents: 'box-none', position: 'absolute' },
});

/** Controls along the top or bottom edge. Touches between them reach the map. */
function Overlay({ children, edge }) {
    const insets = useSafeAreaInsets();
    const place = {
        [edge]:
            insets[edge] +
            MAP_MARGIN +
            (edge === 'bottom' ? ATTRIBUTION_HEIGHT : 0),
        left: insets.left + MAP_MARGIN,
        right: insets.right + MAP_MARGIN,
    };

    return <View style={[styles.overlay, place]}>{children}</View>;
}

function HazardMap() {
    const { t } = useTranslation('map');
    const { height } = useWindowDimensions();
    const camera = useMapCamera();
    const [chosenTypes, setChosenTypes] = useState([]);
    // One task at a time: a `hazard` being read, a `draft` being edited, or a spot being chosen.
    const [{ draft, hazard, isPlacing }, setTask] = useState({});
    const selected = hazard ?? draft;
    const edit = (object) => setTask({ draft: object });
    const endTask = () => setTask({});

    function showHazard(pressed) {
        camera.lift(pressed, height / 3);
        setTask({ hazard: pressed });
    }

    function startPlacing() {
        camera.stopFollowing();
        setTask({ isPlacing: true });
    }

    return (
        <View className="flex-1 bg-inset" testID="map-screen">
            <MapCanvas
                label={t('label')}
                onLongPress={edit}
                testID="hazard-map"
                {...camera.canvasProps}
            >
                <HazardSource
                    camera={camera.areaCamera}
                    onPressCluster={camera.closeInOn}
                    onPressHazard={showHazard}
                    selectedId={selected?.id}
                    shownTypes={
                        chosenTypes.length > 0 ? chosenTypes : HAZARD_TYPES
                    }
                />
                <CarSource
                    isFollowed={camera.isFollowing && !selected}
                    onFollow={camera.keepUpWith}
                />
            </MapCanvas>
            {isPlacing && <PlacingPin />}
            <Overlay edge="top">
                <View className="-mr-3 flex-row items-center gap-2">
                    <MenuButton isFloating size={48} />
                    <TypeFilters
                        chosenTypes={chosenTypes}
                        onChange={setChosenTypes}
                    />
                </View>
                {!isPlacing && <NoPacksBanner />}
            </Overlay>
            <Overlay edge="bottom">
                <MapButtons
                    camera={camera}
                    onAdd={isPlacing ? null : startPlacing}
                />
                {isPlacing && (
                    <PlacingCard
                        onCancel={endTask}
                        onConfirm={() => edit(camera.centre())}
                    />
                )}
            </Overlay>
            {hazard && (
                <HazardSheet
                    hazard={hazard}
                    onClose={endTask}
                    onEdit={() => edit(hazard)}
                />
            )}
            {draft && <ObjectSheet draft={draft} onClose={endTask} />}
        </View>
    );
}

export default function MapScreen() {
    const { t } = useTranslation();
    const { MapView } = useServices();

    if (MapView) return <HazardMap />;

    return (
        <Screen testID="map-screen" title={t('screens.Map')}>
            <MapUnavailable />
        </Screen>
    );
}
