import Camera from 'lucide-react-native/icons/camera';
import Cctv from 'lucide-react-native/icons/cctv';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SeatBelt, TrafficLight } from './road-glyphs.js';

/** Cameras are red, police blue and road hazards amber. Spread one into an Icon, IconTile or Row. */
export const HAZARD_LOOKS = {
    average_speed: { glyph: Timer, tone: 'danger' },
    dangerous_section: { glyph: TriangleAlert, tone: 'warning' },
    fixed_speed: { glyph: Cctv, tone: 'danger' },
    mobile_camera: { glyph: Camera, tone: 'danger' },
    other: { glyph: CircleAlert, tone: 'warning' },
    phone_control: { glyph: Smartphone, tone: 'danger' },
    police_post: { glyph: Siren, tone: 'info' },
    red_light: { glyph: TrafficLight, tone: 'danger' },
    seatbelt_control: { glyph: SeatBelt, tone: 'danger' },
    wild_animals: { glyph: PawPrint, tone: 'warning' },
};
