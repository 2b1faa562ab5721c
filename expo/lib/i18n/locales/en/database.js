export const database = {
    errors: {
        corrupt: 'The download arrived damaged. Try again.',
        damaged: 'Part of this data could not be read. Update it to repair it.',
        'not-found': 'There is no data for this country yet.',
        offline:
            'No connection, or it broke off. Try again when you are online.',
        server: 'The server is not answering. Try again later.',
        storage: 'It could not be saved. Free up some storage and try again.',
    },
    hazards: 'Hazards',
    label: 'Offline data',
    noWarnings: 'No warnings here until you download it.',
    offline: 'You are offline. Downloaded countries keep warning.',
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
