export const drive = {
    actions: { database: 'Avaa tietokanta', settings: 'Avaa asetukset' },
    calm: {
        clear: 'Ei tunnettuja vaaroja edessä',
        off: 'Varoitukset ovat pois päältä',
        waiting: 'Odotetaan GPS:ää',
    },
    distanceLeft: 'Matkaa jäljellä',
    exitHud: 'Poistu HUD-näytöstä',
    mute: 'Mykistä puhe',
    notices: {
        damagedFile: {
            body: 'Se siirrettiin syrjään, ja kaikki muu avautui.',
            title: 'Tallennettua tiedostoa ei voitu lukea',
        },
        damagedPack: {
            body: 'Varoituksia voi puuttua, kunnes päivität ne.',
            title: 'Ladatun maan tiedot ovat vioittuneet',
        },
        diskFull: {
            body: 'Varoitukset jatkuvat, mutta matkat ja muutokset tallentuvat vasta, kun vapautat tilaa.',
            title: 'Puhelimen tallennustila on täynnä',
        },
        downloading: {
            body: 'Varoitukset alkavat heti latauksen jälkeen.',
            title: 'Ladataan: {{country}}',
        },
        gpsFailed: {
            body: 'Ilman sitä varoituksia ei tule.',
            title: 'GPS ei käynnistynyt',
        },
        halted: {
            body: 'Osa ajosta jäi ilman varoituksia. Poista Farbeamin akkurajoitukset.',
            title: 'Puhelin pysäytti Farbeamin',
        },
        locationOff: {
            body: 'Ota se käyttöön puhelimen asetuksista, niin saat varoitukset.',
            title: 'Sijainti on pois päältä',
        },
        muted: {
            body: 'Varoitukset näkyvät vain näytöllä.',
            title: 'Puhe on mykistetty',
        },
        noGps: {
            body: 'Varoitukset jatkuvat, kun signaali palaa.',
            title: 'Ei GPS:ää',
        },
        noPack: {
            body: 'Lataa tämä maa, niin saat täällä varoitukset.',
            title: '{{country}}: ei varoituksia',
        },
        noTypes: {
            body: 'Kaikki vaaratyypit ovat pois päältä.',
            title: 'Ei mitään varoitettavaa',
        },
        noVoice: {
            body: 'Varoitukset kuuluvat merkkiäänenä. Asenna puheääni puhelimen asetuksista.',
            title: 'Puheääntä ei ole asennettu',
        },
        otherVoice: {
            body: 'Kunnes asennat sen puhelimen asetuksista, varoitusten kieli on {{language}}.',
            title: 'Kielellesi ei ole puheääntä',
        },
        stale: {
            body: 'Varoitukset toimivat, mutta uusia kameroita voi puuttua.',
            title: 'Tiedot ovat yli vuorokauden vanhat',
        },
        uncovered: {
            body: 'Täällä varoitetaan vain omista kohteistasi.',
            title: 'Farbeamin maiden ulkopuolella',
        },
        wasPaused: {
            body: 'Et saanut niitä Farbeamin ollessa taustalla, koska sijainti on sallittu vain ”Käytettäessä”.',
            title: 'Taustavaroitukset ovat pois päältä',
        },
        whileUsing: {
            body: 'Sijainti on sallittu vain ”Käytettäessä”, joten pidä Farbeam näytöllä.',
            title: 'Taustavaroitukset ovat pois päältä',
        },
    },
    notification: {
        body: 'Farbeam tarkkailee kameroita ja vaaroja.',
        title: 'Varoitukset ovat päällä',
    },
    overLimit: 'km/h · ylinopeus',
    section: {
        average: 'Keskinopeus',
        left: 'Jäljellä',
        over: 'Keskinopeus ylittyy',
    },
    signal: {
        good: 'GPS',
        lost: 'Ei GPS:ää',
        off: 'Pysäytetty',
        searching: 'GPS-haku',
    },
    speedUnit: 'km/h',
    toggle: {
        startTrip: 'Aloita matka',
        startWarnings: 'Käynnistä varoitukset',
        stopTrip: 'Päätä matka',
        stopWarnings: 'Pysäytä varoitukset',
    },
    unmute: 'Poista mykistys',
};
