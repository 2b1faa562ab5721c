import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { LocationStep } from './location-step.js';
import { NoticeStep } from './notice-step.js';
import { RegionStep } from './region-step.js';

const STEPS = [
    {
        glyph: ShieldCheck,
        name: 'safety',
        points: { listen: Volume2, signs: Signpost, hands: Eye },
        Step: NoticeStep,
    },
    { Step: LocationStep },
    {
        glyph: BatteryWarning,
        name: 'battery',
        points: { charge: PlugZap, rest: Moon },
        Step: NoticeStep,
    },
    { Step: RegionStep },
];

export default function OnboardingScreen() {
    const [index, setIndex] = useState(0);
    const { Step, ...props } = STEPS[index];
    const progress = {
        count: STEPS.length,
        number: index + 1,
        onBack: index > 0 ? () => setIndex(index - 1) : null,
    };

    return (
        <Step
            key={index}
            onDone={() => setIndex(index + 1)}
            progress={progress}
            {...props}
        />
    );
}
