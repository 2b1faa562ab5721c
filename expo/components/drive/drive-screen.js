import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasPreciseLocation } from '../../lib/store/device/device-slice.js';
import { selectOpenTripId } from '../../lib/store/trips/trips-slice.js';
import { MenuButton, Page } from '../design-system/screen.js';
import { useIsLandscape } from '../design-system/use-is-landscape.js';
import { useIsShown } from '../design-system/use-is-shown.js';
import { useKeepAwake } from '../design-system/use-keep-awake.js';
import { DriveBanners } from './drive-banners.js';
import { DriveControls, DriveShortcuts } from './drive-controls.js';
import { GpsBadge } from './gps-badge.js';
import { HazardCard } from './hazard-card.js';
import { LocationExplainer } from './location-explainer.js';
import { RecordingBanner, RecordingMark } from './recording-status.js';
import { SectionCard } from './section-card.js';
import { Speedometer } from './speedometer.js';
import { StillTherePrompt } from './still-there-prompt.js';

function StatusRow() {
    return (
        <View className="flex-row items-center gap-2">
            <MenuButton size={52} />
            <View className="flex-1" />
            <RecordingMark />
            <GpsBadge />
        </View>
    );
}

// Banners scroll within what room is left, so that they never push a warning off the screen.
function Notices({ className }) {
    return (
        <ScrollView
            className={className}
            contentContainerClassName="gap-2"
            tabIndex={0}
        >
            <StillTherePrompt />
            <DriveBanners />
            <RecordingBanner />
        </ScrollView>
    );
}

function PortraitLayout() {
    return (
        <View className="flex-1 gap-2 px-4 py-3">
            <StatusRow />
            <Notices className="shrink grow-0" />
            <Speedometer />
            <SectionCard />
            <HazardCard />
            <DriveShortcuts />
            <DriveControls />
        </View>
    );
}

function LandscapeLayout() {
    return (
        <View className="flex-1 flex-row gap-4 px-4 py-3">
            <View className="flex-1 gap-2">
                <StatusRow />
                <Speedometer />
                <DriveShortcuts />
            </View>
            <View className="flex-1 gap-2">
                <Notices className="flex-1" />
                <SectionCard />
                <HazardCard />
                <DriveControls />
            </View>
        </View>
    );
}

export default function DriveScreen() {
    const hasPreciseLocation = useSelector(selectHasPreciseLocation);
    const isShown = useIsShown();
    const Layout = useIsLandscape() ? LandscapeLayout : PortraitLayout;

    useKeepAwake('drive', useSelector(selectOpenTripId) !== null && isShown);

    if (!hasPreciseLocation) return <LocationExplainer />;

    return <Page testID="drive-screen">{isShown && <Layout />}</Page>;
}
