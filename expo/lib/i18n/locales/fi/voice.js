// A number before a full stop would be read as an ordinal.
export const voice = {
    approach_one: '{{subject}}, {{count}} metri.',
    approach_other: '{{subject}}, {{count}} metriä.',
    limit: 'Rajoitus {{limit}}!',
    noGps: 'Ei GPS-signaalia. Varoitukset ovat tauolla.',
    noPack: '{{country}}: tietoja ei ole ladattu. Täällä ei tule varoituksia.',
    overspeed: 'Hidasta! Rajoitus {{limit}}!',
    sectionEnd: 'Osuus päättyi. Keskinopeutesi oli {{average}}!',
    sectionOver: 'Keskinopeutesi on liian suuri. Rajoitus {{limit}}!',
    test: 'Tältä varoitukset kuulostavat.',
};
