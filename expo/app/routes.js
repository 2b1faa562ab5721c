import Database from 'lucide-react-native/icons/database';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Map from 'lucide-react-native/icons/map';
import Projector from 'lucide-react-native/icons/projector';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
import AccountScreen from '../components/account/account-screen.js';
import ClipScreen from '../components/dashcam/clip-screen.js';
import DashcamScreen from '../components/dashcam/dashcam-screen.js';
import DatabaseScreen from '../components/database/database-screen.js';
import DriveScreen from '../components/drive/drive-screen.js';
import HudScreen from '../components/hud/hud-screen.js';
import MapScreen from '../components/map/map-screen.js';
import MoreScreen from '../components/more/more-screen.js';
import RatingScreen from '../components/rating/rating-screen.js';
import SettingsScreen from '../components/settings/settings-screen.js';
import TicketScreen from '../components/trips/ticket-screen.js';
import TripScreen from '../components/trips/trip-screen.js';
import TripsScreen from '../components/trips/trips-screen.js';

/** A route with a glyph has a row in the drawer. One that is pushed covers the drawer's screens. */
export const ROUTES = [
    { component: DriveScreen, glyph: Gauge, name: 'Drive' },
    {
        component: MapScreen,
        glyph: Map,
        name: 'Map',
        options: { swipeEnabled: false },
    },
    {
        component: HudScreen,
        glyph: Projector,
        isPushed: true,
        name: 'Hud',
        options: {
            animation: 'fade',
            autoHideHomeIndicator: true,
            navigationBarHidden: true,
        },
    },
    { component: DashcamScreen, glyph: Video, name: 'Dashcam' },
    { component: TripsScreen, glyph: Route, name: 'Trips' },
    { component: DatabaseScreen, glyph: Database, name: 'Database' },
    { component: RatingScreen, glyph: Trophy, name: 'Rating' },
    { component: SettingsScreen, glyph: Settings, name: 'Settings' },
    { component: MoreScreen, glyph: Ellipsis, name: 'More' },
    { component: AccountScreen, name: 'Account' },
    { component: TripScreen, isPushed: true, name: 'Trip' },
    { component: TicketScreen, isPushed: true, name: 'Ticket' },
    { component: ClipScreen, isPushed: true, name: 'Clip' },
];
