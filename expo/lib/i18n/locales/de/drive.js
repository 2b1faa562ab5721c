export const drive = {
    actions: { database: 'Datenbank öffnen', settings: 'Einstellungen öffnen' },
    calm: {
        clear: 'Keine bekannten Gefahren voraus',
        off: 'Warnungen sind aus',
        waiting: 'Warten auf GPS',
    },
    distanceLeft: 'Reststrecke',
    exitHud: 'HUD verlassen',
    mute: 'Stimme ausschalten',
    notices: {
        damagedFile: {
            body: 'Sie wurde beiseitegelegt; alles andere ist geladen.',
            title: 'Eine gespeicherte Datei ist nicht lesbar',
        },
        damagedPack: {
            body: 'Bis zur Aktualisierung können Warnungen fehlen.',
            title: 'Ein geladenes Land ist beschädigt',
        },
        diskFull: {
            body: 'Die Warnungen laufen weiter, aber Fahrten und Änderungen werden erst gespeichert, wenn wieder Platz ist.',
            title: 'Der Speicher ist voll',
        },
        downloading: {
            body: 'Die Warnungen beginnen gleich danach.',
            title: 'Wird geladen: {{country}}',
        },
        gpsFailed: {
            body: 'Ohne GPS gibt es keine Warnungen.',
            title: 'GPS konnte nicht starten',
        },
        halted: {
            body: 'Ein Teil der Fahrt blieb ohne Warnungen. Heben Sie die Akku-Beschränkungen für Farbeam auf.',
            title: 'Ihr Telefon hat Farbeam angehalten',
        },
        locationOff: {
            body: 'Schalten Sie ihn in den Einstellungen des Telefons ein.',
            title: 'Der Standort ist ausgeschaltet',
        },
        muted: {
            body: 'Warnungen erscheinen nur auf dem Bildschirm.',
            title: 'Die Stimme ist aus',
        },
        noGps: {
            body: 'Mit dem Signal kehren die Warnungen zurück.',
            title: 'Kein GPS',
        },
        noPack: {
            body: 'Laden Sie dieses Land, um hier gewarnt zu werden.',
            title: '{{country}}: keine Warnungen',
        },
        noTypes: {
            body: 'Alle Gefahrenarten sind ausgeschaltet.',
            title: 'Nichts zu warnen',
        },
        noVoice: {
            body: 'Warnungen ertönen als Signalton. Installieren Sie in den Einstellungen des Telefons eine Sprachausgabe.',
            title: 'Keine Stimme installiert',
        },
        otherVoice: {
            body: 'Bis Sie in den Einstellungen des Telefons eine installieren, wird in einer anderen Sprache gewarnt: {{language}}.',
            title: 'Keine Stimme für Ihre Sprache',
        },
        stale: {
            body: 'Sie warnen weiter, aber neue Blitzer können fehlen.',
            title: 'Die Daten sind älter als ein Tag',
        },
        uncovered: {
            body: 'Hier warnen nur Ihre eigenen Objekte.',
            title: 'Außerhalb der Farbeam-Länder',
        },
        wasPaused: {
            body: 'Solange Farbeam nicht zu sehen war, gab es keine: Der Standort steht auf „Beim Verwenden“.',
            title: 'Keine Warnungen im Hintergrund',
        },
        whileUsing: {
            body: 'Der Standort steht auf „Beim Verwenden“. Lassen Sie Farbeam auf dem Bildschirm.',
            title: 'Keine Warnungen im Hintergrund',
        },
    },
    notification: {
        body: 'Farbeam achtet auf Blitzer und Gefahren.',
        title: 'Warnungen sind an',
    },
    overLimit: 'km/h · zu schnell',
    section: { average: 'Schnitt', left: 'Noch', over: 'Schnitt zu hoch' },
    signal: {
        good: 'GPS',
        lost: 'Kein GPS',
        off: 'Gestoppt',
        searching: 'GPS-Suche',
    },
    speedUnit: 'km/h',
    toggle: {
        startTrip: 'Fahrt starten',
        startWarnings: 'Warnungen starten',
        stopTrip: 'Fahrt beenden',
        stopWarnings: 'Warnungen stoppen',
    },
    unmute: 'Stimme einschalten',
};
