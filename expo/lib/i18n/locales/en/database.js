export const database = {
    credit: 'Hazard data may include data ©\u00a0OpenStreetMap contributors (ODbL).',
    errors: {
        corrupt: 'The download arrived damaged. Try again.',
        damaged: 'Part of this data could not be read. Update it to repair it.',
        'not-found': 'There is no data for this country yet.',
        offline:
            'No connection, or it broke off. Farbeam will try again when you are online.',
        server: 'The server is not answering. Farbeam will try again later.',
        storage: 'It could not be saved. Free up some storage and try again.',
    },
    hazards: 'Hazards',
    label: 'Offline data',
    noWarnings: 'No warnings here until you download it.',
    offline: 'You are offline. Downloaded countries keep warning.',
    remove: {
        action: 'Remove',
        body: 'You will get no warnings from this country’s database until you download it again. Your own objects stay.',
        failed: 'The country could not be removed. Try again.',
        title: '{{country}}: remove from this phone?',
    },
    selfRefresh:
        'Downloaded countries update themselves once a day when you are online.',
    size: 'Size',
    states: {
        downloading: 'Downloading',
        failed: 'Failed',
        none: 'Not downloaded',
        ready: 'Ready',
        stale: 'Stale',
    },
    update: 'Update now',
    version: 'Version',
    worksOffline: 'Works offline · updated {{time}}',
};
