export const settings = {
    display: {
        hud: 'HUD-Helligkeit',
        hudDetail: 'Nachts dimmen.',
        label: 'Anzeige',
        language: 'Sprache',
        phoneLanguage: 'Wie das Telefon',
    },
    distance: {
        city: 'Stadt',
        cityDetail: 'Bis 80 km/h',
        highway: 'Schnellstraße',
        highwayDetail: 'Über 80 km/h',
        label: 'Warnabstand',
    },
    silences: {
        emptyBody:
            'Stört ein Blitzer an einer Parallelstraße, öffnen Sie die Fahrt und tippen Sie auf „Nicht meine Straße“.',
        emptyTitle: 'Nichts ist stumm',
        undo: 'Aufheben',
    },
    trips: {
        auto: 'Fahrten automatisch starten',
        autoDetail:
            'Sonst startet und beendet die Taste unter „Fahren“ eine Fahrt.',
        tolerance: 'Tempotoleranz',
        toleranceDetail:
            'Für das Protokoll. Die Stimme richtet sich nach dem Limit selbst.',
    },
    types: 'Warnen vor',
    voice: {
        detail: 'Musik und Navigation werden leiser, während Farbeam spricht.',
        hints: {
            auto: 'Farbeam spricht dort, wo das Telefon gerade spielt: über Bluetooth, AUX oder den Lautsprecher.',
            aux: 'Stecken Sie das Kabel ein und wählen Sie am Radio den Eingang AUX.',
            bluetooth:
                'Wählen Sie am Radio den Eingang Bluetooth, sonst hören Sie nichts. Farbeam wartet kurz, bis das Radio aufwacht.',
            speaker:
                'Trennen Sie Bluetooth-Audio und erhöhen Sie die Medienlautstärke.',
        },
        label: 'Stimme',
        route: 'Wie hören Sie?',
        routes: {
            auto: 'Mal so, mal so',
            aux: 'AUX',
            bluetooth: 'Bluetooth',
            speaker: 'Lautsprecher',
        },
        test: 'Stimme testen',
        title: 'Gesprochene Warnungen',
    },
};
