export const dashcam = {
    access: {
        camera: {
            allow: 'Allow camera',
            denied: {
                body: 'Allow the camera for Farbeam in the system settings to record. Warnings and trips work without it.',
                title: 'The camera is not allowed',
            },
            undetermined: {
                body: 'Farbeam films the road in short clips while it warns you. They stay on this phone and are never uploaded.',
                title: 'Use your phone as a dashcam',
            },
        },
        microphone: {
            allow: 'Allow microphone',
            denied: {
                body: 'Clips are recorded without sound.',
                title: 'The microphone is not allowed',
            },
            undetermined: {
                body: 'Until you allow it, clips are silent.',
                title: 'Sound needs the microphone',
            },
        },
    },
    clip: {
        duration: 'Duration',
        gone: {
            body: 'It was deleted. Protect the clips that you want to keep.',
            title: 'This clip is gone',
        },
        noTrip: 'No trip',
        protect: 'Protect',
        protected: 'Protected',
        protectedDetail: 'It stays until you delete it.',
        share: 'Share',
        size: 'Size',
        trip: 'Trip\u00A0at\u00A0{{time}}',
        unplayable:
            'This clip cannot be played here. It may have been cut off. You can still share the file.',
        unprotect: 'Unprotect',
        unprotected: 'Not protected',
        unprotectedDetail: 'It is deleted when newer clips need the room.',
    },
    clips: {
        count_one: '{{count}} clip',
        count_other: '{{count}} clips',
        empty: {
            body: 'Point the camera at the road and tap Record. Recording goes on while you use Farbeam’s other screens.',
            title: 'No clips yet',
        },
        more: 'Show more',
        noneOfMoment: 'No clip of that moment',
    },
    failures: {
        delete: 'Could not delete the clip. Try again.',
        lost: 'The last clip was cut off before any video was saved.',
        protect:
            'Could not change the protection. Free up some storage and try again.',
        save: 'Could not save a clip. Free up some storage on the phone.',
        share: 'Could not share the clip. Try again.',
    },
    keep: {
        action: 'Keep this',
        both: 'This clip and the one before are protected.',
        done: 'Kept',
        one: 'This clip is protected.',
    },
    label: 'On this phone only',
    mark: 'REC',
    notices: {
        background: {
            body: 'The phone lets Farbeam film only while it is on screen.',
            title: 'Nothing was recorded in the background',
        },
        cameraFailed: {
            body: 'Nothing is being recorded. Close other apps that use the camera.',
            title: 'The camera is not responding',
        },
        capFull: {
            body: 'Protected clips fill the storage cap. Delete some, or raise the cap.',
            title: 'Recording stopped',
        },
        noCamera: {
            body: 'Farbeam is not allowed to use the camera.',
            title: 'The dashcam is not recording',
        },
        phoneFull: {
            body: 'The phone is nearly full. Delete clips or other files.',
            title: 'Recording stopped',
        },
        saveFailed: {
            body: 'A clip could not be saved. Free up some storage on the phone.',
            title: 'Recording stopped',
        },
    },
    open: 'Open Dashcam',
    record: 'Record',
    recording: 'The dashcam is recording',
    remove: {
        body: 'The video cannot be brought back.',
        protectedBody:
            'You protected this clip. The video cannot be brought back.',
        title: 'Delete this clip?',
    },
    settings: {
        auto: 'Auto-start dashcam',
        autoDetail:
            'Records each trip while Farbeam is on screen. Phones block the camera in the background.',
        cap: 'Storage cap',
        capDetail:
            'About {{duration}} of video. The oldest unprotected clips make room for new ones.',
        length: 'Clip length',
        lower: {
            action: 'Lower and delete',
            body: 'This cap deletes {{size}} of unprotected video, recorded up to {{until}}. Protected clips stay.',
            title_one: 'Delete {{count}} clip?',
            title_other: 'Delete {{count}} clips?',
        },
        sound: 'Record sound',
        soundDetail: 'The microphone can interrupt music.',
    },
    spoken: {
        paused: 'The dashcam cannot record in the background.',
        stopped: 'The dashcam is not recording.',
    },
    stop: 'Stop',
    storage: {
        label: 'Storage used',
        loop: 'When it is full, the oldest clips are deleted.',
        protected: 'Protected: {{size}}',
        raise: 'Open Settings',
        used: '{{used}} of {{cap}}',
    },
};
