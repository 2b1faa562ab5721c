export const account = {
    activity: {
        empty: 'Hier erscheinen Ihre Meldungen und Stimmen. Tippen Sie auf „Melden“, wenn Sie eine Polizeikontrolle oder einen mobilen Blitzer passieren.',
        label: 'Meldungen und Stimmen',
    },
    address: {
        either: {
            error: 'Geben Sie eine E-Mail-Adresse oder eine Nummer aus einem Farbeam-Land ein, beginnend mit +.',
            label: 'E-Mail oder Telefon',
        },
        mail: {
            error: 'Geben Sie eine E-Mail-Adresse ein, etwa name@example.com.',
            label: 'E-Mail',
        },
        sms: {
            error: 'Geben Sie eine Nummer aus einem Farbeam-Land ein, beginnend mit +.',
            label: 'Telefon',
        },
    },
    back: 'Zurück zur Anmeldung',
    code: {
        again: 'Neuen Code anfordern',
        body: 'Wir senden Ihnen einen Einmalcode. Sie brauchen kein Passwort.',
        error: 'Geben Sie die {{digits}} Ziffern des Codes ein.',
        label: 'Code',
        passwordRemoved:
            'Zur Sicherheit gilt das alte Passwort nicht mehr. Setzen Sie es bei Bedarf zurück.',
        send: 'Code senden',
        sent: 'Geben Sie den Code ein, den wir an {{address}} gesendet haben.',
        title: 'Mit Code anmelden',
    },
    deletion: {
        action: 'Konto löschen',
        body: 'Anmeldung, Name und Punkte werden endgültig gelöscht, und nichts Gesendetes bleibt mit Ihnen verknüpft. Fahrten und Clips bleiben auf diesem Telefon.',
        done: 'Ihr Konto wurde gelöscht.',
        title: 'Ihr Konto löschen?',
    },
    drawerHint: 'Zum Melden und Abstimmen',
    intro: {
        body: 'Mit einem Konto melden Sie Polizeikontrollen und mobile Blitzer. Warnungen gibt es auch ohne.',
        title: 'Warnen Sie andere',
    },
    mode: 'Anmelden oder registrieren',
    name: {
        change: 'Namen ändern',
        error: 'Verwenden Sie {{min}} bis {{max}} sichtbare Zeichen.',
        label: 'Name in der Rangliste',
    },
    offline: 'Sie sind offline. Meldungen und Stimmen warten auf dem Telefon.',
    password: 'Passwort',
    rating: 'Punkte',
    reports: 'Meldungen',
    reset: {
        body: 'Wir senden Ihnen einen Link, mit dem Sie ein neues Passwort wählen.',
        send: 'Link senden',
        sent: 'Falls es ein Konto für {{email}} gibt, ist der Link unterwegs.',
        title: 'Passwort vergessen?',
    },
    signIn: {
        action: 'Anmelden',
        passwordError: 'Geben Sie Ihr Passwort ein.',
    },
    signOut: 'Abmelden',
    signUp: {
        action: 'Konto erstellen',
        passwordError: 'Verwenden Sie mindestens {{min}} Zeichen.',
    },
    signedIn: 'Angemeldet',
    signedInAs: 'Angemeldet als',
    slow: 'Das dauert länger als üblich. Die Warnungen laufen weiter.',
};
