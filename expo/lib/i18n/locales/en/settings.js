export const settings = {
    display: {
        hud: 'HUD brightness',
        hudDetail: 'Dim it at night.',
        label: 'Display',
        language: 'Language',
        phoneLanguage: 'Same as phone',
    },
    distance: {
        city: 'City',
        cityDetail: 'Up to 80 km/h',
        highway: 'Highway',
        highwayDetail: 'Above 80 km/h',
        label: 'Warning distance',
    },
    silences: {
        emptyBody:
            'If a camera on a parallel road keeps warning you, open the trip and tap “Not my road”.',
        emptyTitle: 'Nothing is silenced',
        undo: 'Undo',
    },
    trips: {
        auto: 'Auto-start trips',
        autoDetail: 'When off, the button on Drive starts and ends a trip.',
        tolerance: 'Overspeed tolerance',
        toleranceDetail:
            'For the speeding log. The voice goes by the limit itself.',
    },
    types: 'Warn me about',
    voice: {
        detail: 'Music and navigation go quieter while Farbeam speaks.',
        hints: {
            auto: 'Farbeam speaks through whatever the phone is playing to: Bluetooth, AUX or its speaker.',
            aux: 'Plug in the cable and select the stereo’s AUX input.',
            bluetooth:
                'Select the stereo’s Bluetooth input, or you will hear nothing. Farbeam waits a moment for the stereo to wake.',
            speaker: 'Disconnect Bluetooth audio and turn up the media volume.',
        },
        label: 'Voice',
        route: 'How do you listen?',
        routes: {
            auto: 'It varies',
            aux: 'AUX',
            bluetooth: 'Bluetooth',
            speaker: 'Speaker',
        },
        test: 'Test voice',
        title: 'Spoken warnings',
    },
};
