export const onboarding = {
    battery: {
        action: 'Got it',
        body: 'Constant GPS and GLONASS use in the background drains the battery and shortens its life.',
        charge: {
            body: 'Above all on long drives, and with the dashcam or HUD on.',
            title: 'Charge in the car',
        },
        rest: {
            body: 'After two hours standing still in the background, GPS and warnings stop. Open Farbeam before your next drive.',
            title: 'It rests when you do',
        },
        title: 'Mind the battery',
    },
    continue: 'Continue',
    notNow: 'Not now',
    privacy:
        'Your trips stay on this phone. Your position leaves it only in a report or export that you make, and when the map loads its tiles.',
    region: {
        action: 'Start driving',
        body: 'Farbeam downloads this country’s cameras and hazards, and then warns you without internet. You can add more countries later.',
        title: 'Where do you drive?',
    },
    safety: {
        action: 'I will drive safely',
        body: 'Obey the traffic rules and speed limits. Farbeam is an aid, and the driver is always responsible.',
        hands: {
            body: 'Set things up before you leave. Typing is off while the car moves.',
            title: 'Eyes on the road',
        },
        listen: {
            body: 'Cameras and hazards are announced by voice, over your music or navigation.',
            title: 'Just listen',
        },
        signs: {
            body: 'No database knows every camera or every new limit.',
            title: 'Road signs come first',
        },
        title: 'Safety first',
    },
    step: '{{number}} of {{total}}',
};
