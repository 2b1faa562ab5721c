export const onboarding = {
    battery: {
        action: 'Verstanden',
        body: 'Ständige Nutzung von GPS und GLONASS im Hintergrund leert den Akku und verkürzt seine Lebensdauer.',
        charge: {
            body: 'Vor allem auf langen Fahrten und mit Dashcam oder HUD.',
            title: 'Im Auto laden',
        },
        rest: {
            body: 'Nach zwei Stunden Stillstand im Hintergrund enden GPS und Warnungen. Öffnen Sie Farbeam vor der nächsten Fahrt.',
            title: 'Es ruht, wenn Sie ruhen',
        },
        title: 'Denken Sie an den Akku',
    },
    continue: 'Weiter',
    notNow: 'Jetzt nicht',
    privacy:
        'Ihre Fahrten bleiben auf diesem Telefon. Ihre Position verlässt es nur in Ihren Meldungen und Exporten und beim Laden der Karte.',
    region: {
        action: 'Losfahren',
        body: 'Farbeam lädt die Blitzer und Gefahren dieses Landes und warnt dann ohne Internet. Weitere Länder können Sie später hinzufügen.',
        title: 'Wo fahren Sie?',
    },
    safety: {
        action: 'Ich fahre vorsichtig',
        body: 'Halten Sie Verkehrsregeln und Tempolimits ein. Farbeam ist eine Hilfe; verantwortlich ist immer, wer fährt.',
        hands: {
            body: 'Stellen Sie alles vor der Abfahrt ein. Tippen ist während der Fahrt gesperrt.',
            title: 'Augen auf die Straße',
        },
        listen: {
            body: 'Blitzer und Gefahren werden angesagt, auch bei Musik oder Navigation.',
            title: 'Einfach zuhören',
        },
        signs: {
            body: 'Keine Datenbank kennt jeden Blitzer und jedes neue Limit.',
            title: 'Schilder gehen vor',
        },
        title: 'Sicherheit geht vor',
    },
    step: '{{number}} von {{total}}',
};
