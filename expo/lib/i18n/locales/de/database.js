export const database = {
    credit: 'Die Gefahrendaten können Daten von ©\u00a0OpenStreetMap-Mitwirkenden (ODbL) enthalten.',
    errors: {
        corrupt: 'Der Download ist beschädigt. Versuchen Sie es erneut.',
        damaged:
            'Ein Teil der Daten ist nicht lesbar. Aktualisieren Sie sie, um das zu beheben.',
        'not-found': 'Für dieses Land gibt es noch keine Daten.',
        offline:
            'Die Verbindung fehlt oder ist abgebrochen. Farbeam versucht es erneut, sobald Sie online sind.',
        server: 'Der Server antwortet nicht. Farbeam versucht es später erneut.',
        storage:
            'Speichern fehlgeschlagen. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    },
    hazards: 'Gefahren',
    label: 'Offline-Daten',
    noWarnings: 'Ohne Download gibt es hier keine Warnungen.',
    offline: 'Sie sind offline. In geladenen Ländern wird weiter gewarnt.',
    remove: {
        action: 'Entfernen',
        body: 'Bis zum nächsten Download erhalten Sie keine Warnungen aus der Datenbank dieses Landes. Ihre eigenen Objekte bleiben erhalten.',
        failed: 'Das Land konnte nicht entfernt werden. Versuchen Sie es erneut.',
        title: '{{country}}: vom Telefon entfernen?',
    },
    selfRefresh:
        'Geladene Länder aktualisieren sich einmal täglich, wenn Sie online sind.',
    size: 'Größe',
    states: {
        downloading: 'Wird geladen',
        failed: 'Fehler',
        none: 'Nicht geladen',
        ready: 'Bereit',
        stale: 'Veraltet',
    },
    update: 'Aktualisieren',
    version: 'Version',
    worksOffline: 'Offline nutzbar · Stand {{time}}',
};
