export const community = {
    about: {
        borders: {
            body: 'country-coder aus dem Projekt Rapid Editor, unter der ISC-Lizenz.',
            title: 'Ländergrenzen',
        },
        design: {
            body: 'Onest, Chivo Mono und JetBrains Mono unter der SIL Open Font License, Lucide unter der ISC-Lizenz.',
            title: 'Schriften und Symbole',
        },
        hazards: {
            body: 'Von unserem Team gepflegt und von der Community gemeldet. Kann Daten von ©\u00A0OpenStreetMap-Mitwirkenden enthalten, unter der ODbL.',
            title: 'Blitzer und Gefahren',
        },
        label: 'Über die App',
        map: {
            body: '©\u00A0Mapbox, ©\u00A0OpenStreetMap-Mitwirkende.',
            title: 'Karte',
        },
        privacy: 'Datenschutz',
    },
    errors: {
        'already-voted': 'Sie haben hier bereits abgestimmt.',
        disabled: 'Dieses Konto ist gesperrt. Schreiben Sie uns unter „Mehr“.',
        'email-taken':
            'Für diese Adresse gibt es schon ein Konto. Melden Sie sich an oder setzen Sie das Passwort zurück.',
        expired:
            'Die Meldung ist abgelaufen, bevor sie gesendet werden konnte.',
        invalid: 'Der Server hat diese Angaben nicht angenommen.',
        'no-position':
            'Eine Meldung braucht Ihren Standort. Lassen Sie die Warnungen an und warten Sie auf GPS.',
        'not-found':
            'Diese Gefahrenstelle gibt es nicht mehr. Ihre Stimme wurde nicht gezählt.',
        offline:
            'Keine oder zu langsame Verbindung. Versuchen Sie es erneut, wenn Sie online sind.',
        'one-a-minute':
            'Sie können einmal pro Minute melden. Versuchen Sie es gleich noch einmal.',
        'own-report': 'Über Ihre eigene Meldung können Sie nicht abstimmen.',
        'reports-off': 'In diesem Land sind Community-Meldungen abgeschaltet.',
        server: 'Der Server antwortet nicht. Versuchen Sie es später erneut.',
        'too-large': 'Das ist zu lang zum Senden.',
        'too-soon':
            'Zu viele Versuche. Warten Sie etwas und versuchen Sie es erneut.',
        unauthenticated:
            'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
        uncovered: 'Meldungen gibt es nur in den Ländern, die Farbeam abdeckt.',
        'weak-password':
            'Dieses Passwort ist zu leicht zu erraten. Wählen Sie ein anderes.',
        'wrong-code':
            'Der Code ist falsch oder nicht mehr gültig. Prüfen Sie ihn oder fordern Sie einen neuen an.',
        'wrong-password': 'E-Mail-Adresse oder Passwort ist falsch.',
    },
    feedback: {
        contact: 'Kontakt für die Antwort (optional)',
        contactError: 'Verwenden Sie höchstens {{max}} Zeichen.',
        contactHint: 'E-Mail oder Telefon',
        history: 'Ihre Nachrichten',
        label: 'Feedback',
        message: 'Nachricht',
        messageError: 'Schreiben Sie {{min}} bis {{max}} Zeichen.',
        send: 'Senden',
        thanks: 'Danke für Ihr Feedback.',
        topic: 'Thema',
        topics: { complaint: 'Beschwerde', idea: 'Idee', question: 'Frage' },
    },
    notices: {
        'report-confirmed': 'Ihre Meldung wurde bestätigt.',
        'report-hidden':
            'Ihre Meldung wurde ausgeblendet: Andere haben dort nichts gesehen.',
    },
    outbox: {
        confirm: 'Bestätigt',
        dismiss: 'Verworfen',
        report: 'Gemeldet',
        states: { queued: 'Wartet', rejected: 'Abgelehnt', sent: 'Gesendet' },
    },
    rating: {
        empty: {
            body: 'Melden Sie eine Polizeikontrolle oder einen mobilen Blitzer und holen Sie sich Platz eins.',
            title: 'Noch keine Punkte',
        },
        failed: 'Die Rangliste wurde nicht geladen',
        label: 'Community',
        period: 'Zeitraum',
        periods: { 'all-time': 'Gesamt', weekly: 'Diese Woche' },
        place: 'Ihr Platz',
        points: 'Ihre Punkte',
        rules: 'Eine Meldung bringt 1 Punkt, jede Bestätigung 1 weiteren. Eine ausgeblendete Meldung kostet 2.',
        signIn: 'Sammeln Sie Punkte mit eigenen Meldungen',
        you: 'Sie',
    },
    report: {
        action: 'Melden',
        done: 'Fertig',
        queued: {
            body: 'Sie ist gespeichert und wird so bald wie möglich gesendet.',
            title: 'Meldung wartet',
        },
        rejected: { title: 'Meldung abgelehnt' },
        sent: {
            body: 'Danke. Wer nach Ihnen kommt, wird gewarnt.',
            title: 'Meldung gesendet',
        },
        signIn: {
            body: 'Zum Melden und Abstimmen brauchen Sie ein Konto. Andere sehen nie, von wem eine Meldung stammt.',
            title: 'Zum Melden anmelden',
        },
        subtitle: 'Hier, in Ihrer Fahrtrichtung',
    },
    stillThere: {
        confirm: 'Ja',
        dismiss: 'Nein',
        thanks: 'Danke für Ihre Antwort.',
        title: 'Noch da?',
    },
    votes: {
        confirm: 'Bestätigen',
        dismiss: 'Verwerfen',
        own: 'Sie haben das gemeldet, daher stimmen andere ab.',
        queued: 'Ihre Stimme ist gespeichert und wird so bald wie möglich gesendet.',
        sent: 'Ihre Stimme wurde gezählt.',
        sent_official:
            'Ihre Stimme ging an das Team, das die Datenbank pflegt.',
        signIn: 'Zum Abstimmen anmelden',
    },
};
