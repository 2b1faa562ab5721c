export const database = {
    credit: 'Kohdetiedoissa voi olla aineistoa: ©\u00a0OpenStreetMapin tekijät (ODbL).',
    errors: {
        corrupt: 'Lataus vioittui. Yritä uudelleen.',
        damaged: 'Osaa tiedoista ei voitu lukea. Korjaa ne päivittämällä.',
        'not-found': 'Tästä maasta ei ole vielä tietoja.',
        offline:
            'Yhteyttä ei ole tai se katkesi. Farbeam yrittää uudelleen, kun yhteys palaa.',
        server: 'Palvelin ei vastaa. Farbeam yrittää myöhemmin uudelleen.',
        storage: 'Tallennus epäonnistui. Vapauta tilaa ja yritä uudelleen.',
    },
    hazards: 'Kohteet',
    label: 'Offline-tiedot',
    noWarnings: 'Ei varoituksia, ennen kuin lataat maan tiedot.',
    offline: 'Ei verkkoyhteyttä. Ladattujen maiden varoitukset toimivat.',
    remove: {
        action: 'Poista',
        body: 'Et saa varoituksia tämän maan tietokannasta, ennen kuin lataat sen uudelleen. Omat kohteesi säilyvät.',
        failed: 'Maan tietoja ei voitu poistaa. Yritä uudelleen.',
        title: '{{country}}: poistetaanko tiedot puhelimesta?',
    },
    selfRefresh:
        'Ladatut maat päivittyvät itsestään kerran päivässä, kun verkkoyhteys toimii.',
    size: 'Koko',
    states: {
        downloading: 'Ladataan',
        failed: 'Epäonnistui',
        none: 'Ei ladattu',
        ready: 'Valmis',
        stale: 'Vanhentunut',
    },
    update: 'Päivitä nyt',
    version: 'Versio',
    worksOffline: 'Toimii ilman verkkoa · päivitetty {{time}}',
};
