// A number before a full stop would be read as an ordinal.
export const voice = {
    approach_one: '{{subject}}, in {{count}} Meter.',
    approach_other: '{{subject}}, in {{count}} Metern.',
    limit: 'Tempo {{limit}}!',
    noGps: 'Kein GPS. Die Warnungen pausieren.',
    noPack: '{{country}}: keine Daten geladen. Hier gibt es keine Warnungen.',
    overspeed: 'Langsamer! Tempo {{limit}}!',
    sectionEnd: 'Ende des Abschnitts. Ihr Schnitt war {{average}}!',
    sectionOver: 'Ihr Schnitt ist zu hoch. Tempo {{limit}}!',
    test: 'So klingen Ihre Warnungen.',
};
