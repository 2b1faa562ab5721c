export const drive = {
    actions: { database: 'Open Database', settings: 'Open Settings' },
    calm: {
        clear: 'No known hazards ahead',
        off: 'Warnings are off',
        waiting: 'Waiting for GPS',
    },
    distanceLeft: 'Distance left',
    exitHud: 'Exit the HUD',
    mute: 'Mute the voice',
    notices: {
        damagedFile: {
            body: 'It was set aside, and everything else opened.',
            title: 'A saved file could not be read',
        },
        damagedPack: {
            body: 'Warnings may be missing until you update it.',
            title: 'A downloaded country is damaged',
        },
        diskFull: {
            body: 'Warnings go on, but trips and changes are not saved until you free some space.',
            title: 'Phone storage is full',
        },
        downloading: {
            body: 'Warnings begin as soon as it is ready.',
            title: 'Downloading: {{country}}',
        },
        gpsFailed: {
            body: 'There are no warnings without it.',
            title: 'GPS could not start',
        },
        halted: {
            body: 'Warnings paused for part of this drive. Let Farbeam run without battery limits.',
            title: 'Your phone stopped Farbeam',
        },
        locationOff: {
            body: 'Switch it on in the phone’s settings to get warnings.',
            title: 'Location is switched off',
        },
        muted: {
            body: 'Warnings show on the screen only.',
            title: 'The voice is muted',
        },
        noGps: {
            body: 'Warnings resume when the signal returns.',
            title: 'No GPS',
        },
        noPack: {
            body: 'Download this country to get warnings here.',
            title: '{{country}}: no warnings',
        },
        noTypes: {
            body: 'Every hazard type is switched off.',
            title: 'Nothing to warn about',
        },
        noVoice: {
            body: 'Warnings sound as a tone. Install a text-to-speech voice in the phone’s settings.',
            title: 'No voice is installed',
        },
        otherVoice: {
            body: 'Until you install one in the phone’s settings, warnings use another language: {{language}}.',
            title: 'No voice for your language',
        },
        stale: {
            body: 'It still warns, but may miss new cameras.',
            title: 'Hazard data is over a day old',
        },
        uncovered: {
            body: 'Only your own objects warn here.',
            title: 'Outside Farbeam’s countries',
        },
        wasPaused: {
            body: 'You got none while Farbeam was out of view, because location is set to “While using”.',
            title: 'Background warnings are off',
        },
        whileUsing: {
            body: 'Location is set to “While using”, so keep Farbeam on the screen.',
            title: 'Background warnings are off',
        },
    },
    notification: {
        body: 'Watching the road for cameras and hazards.',
        title: 'Warnings are on',
    },
    overLimit: 'km/h · too fast',
    section: { average: 'Average', left: 'To go', over: 'Average too high' },
    signal: {
        good: 'GPS',
        lost: 'No GPS',
        off: 'Stopped',
        searching: 'Finding GPS',
    },
    speedUnit: 'km/h',
    toggle: {
        startTrip: 'Start the trip',
        startWarnings: 'Start warnings',
        stopTrip: 'End the trip',
        stopWarnings: 'Stop warnings',
    },
    unmute: 'Unmute the voice',
};
