export const dashcam = {
    access: {
        camera: {
            allow: 'Kamera erlauben',
            denied: {
                body: 'Erlauben Sie Farbeam die Kamera in den Systemeinstellungen, um aufzunehmen. Warnungen und Fahrten funktionieren auch ohne sie.',
                title: 'Die Kamera ist nicht erlaubt',
            },
            undetermined: {
                body: 'Farbeam filmt die Straße in kurzen Clips und warnt Sie weiter. Die Clips bleiben auf diesem Telefon und werden nie hochgeladen.',
                title: 'Ihr Telefon als Dashcam',
            },
        },
        microphone: {
            allow: 'Mikrofon erlauben',
            denied: {
                body: 'Clips werden ohne Ton aufgenommen.',
                title: 'Das Mikrofon ist nicht erlaubt',
            },
            undetermined: {
                body: 'Bis Sie es erlauben, bleiben Clips stumm.',
                title: 'Ton braucht das Mikrofon',
            },
        },
    },
    clip: {
        duration: 'Dauer',
        gone: {
            body: 'Er wurde gelöscht. Schützen Sie Clips, die Sie behalten möchten.',
            title: 'Diesen Clip gibt es nicht mehr',
        },
        noTrip: 'Keine Fahrt',
        protect: 'Schützen',
        protected: 'Geschützt',
        protectedDetail: 'Er bleibt, bis Sie ihn löschen.',
        share: 'Teilen',
        size: 'Größe',
        trip: 'Fahrt\u00A0um\u00A0{{time}}',
        unplayable:
            'Der Clip lässt sich hier nicht abspielen. Vielleicht brach die Aufnahme ab. Sie können die Datei trotzdem teilen.',
        unprotect: 'Schutz aufheben',
        unprotected: 'Nicht geschützt',
        unprotectedDetail:
            'Er wird gelöscht, wenn neuere Clips den Platz brauchen.',
    },
    clips: {
        count_one: '{{count}} Clip',
        count_other: '{{count}} Clips',
        empty: {
            body: 'Richten Sie die Kamera auf die Straße und tippen Sie auf „Aufnehmen“. Die Aufnahme läuft in den anderen Ansichten von Farbeam weiter.',
            title: 'Noch keine Clips',
        },
        more: 'Mehr anzeigen',
        noneOfMoment: 'Kein Clip von diesem Moment',
    },
    failures: {
        delete: 'Der Clip ließ sich nicht löschen. Versuchen Sie es erneut.',
        lost: 'Der letzte Clip brach ab, bevor Video gespeichert war.',
        protect:
            'Der Schutz ließ sich nicht ändern. Geben Sie Speicher frei und versuchen Sie es erneut.',
        save: 'Ein Clip ließ sich nicht speichern. Geben Sie Speicher frei.',
        share: 'Der Clip ließ sich nicht teilen. Versuchen Sie es erneut.',
    },
    keep: {
        action: 'Behalten',
        both: 'Dieser und der vorige Clip sind geschützt.',
        done: 'Geschützt',
        one: 'Dieser Clip ist geschützt.',
    },
    label: 'Nur auf diesem Telefon',
    mark: 'REC',
    notices: {
        background: {
            body: 'Das Telefon lässt Farbeam nur filmen, solange die App zu sehen ist.',
            title: 'Keine Aufnahme im Hintergrund',
        },
        cameraFailed: {
            body: 'Es wird nichts aufgenommen. Schließen Sie andere Apps, die die Kamera nutzen.',
            title: 'Die Kamera reagiert nicht',
        },
        capFull: {
            body: 'Geschützte Clips füllen das Speicherlimit. Löschen Sie einige oder erhöhen Sie das Limit.',
            title: 'Aufnahme gestoppt',
        },
        noCamera: {
            body: 'Farbeam darf die Kamera nicht nutzen.',
            title: 'Die Dashcam nimmt nicht auf',
        },
        phoneFull: {
            body: 'Das Telefon ist fast voll. Löschen Sie Clips oder andere Dateien.',
            title: 'Aufnahme gestoppt',
        },
        saveFailed: {
            body: 'Ein Clip ließ sich nicht speichern. Geben Sie Speicher frei.',
            title: 'Aufnahme gestoppt',
        },
    },
    open: 'Dashcam öffnen',
    record: 'Aufnehmen',
    recording: 'Die Dashcam nimmt auf',
    remove: {
        body: 'Das Video lässt sich nicht wiederherstellen.',
        protectedBody:
            'Sie haben diesen Clip geschützt. Das Video lässt sich nicht wiederherstellen.',
        title: 'Diesen Clip löschen?',
    },
    settings: {
        auto: 'Dashcam automatisch starten',
        autoDetail:
            'Filmt jede Fahrt, solange Farbeam zu sehen ist. Im Hintergrund sperrt das Telefon die Kamera.',
        cap: 'Speicherlimit',
        capDetail:
            'Etwa {{duration}} Video. Die ältesten ungeschützten Clips machen Platz für neue.',
        length: 'Cliplänge',
        lower: {
            action: 'Senken und löschen',
            body: 'Dieses Limit löscht {{size}} ungeschütztes Video, aufgenommen bis {{until}}. Geschützte Clips bleiben.',
            title_one: '{{count}} Clip löschen?',
            title_other: '{{count}} Clips löschen?',
        },
        sound: 'Ton aufnehmen',
        soundDetail: 'Das Mikrofon kann Musik unterbrechen.',
    },
    spoken: {
        paused: 'Im Hintergrund kann die Dashcam nicht aufnehmen.',
        stopped: 'Die Dashcam nimmt nicht auf.',
    },
    stop: 'Stopp',
    storage: {
        label: 'Belegter Speicher',
        loop: 'Ist der Speicher voll, werden die ältesten Clips gelöscht.',
        protected: 'Geschützt: {{size}}',
        raise: 'Einstellungen öffnen',
        used: '{{used}} von {{cap}}',
    },
};
