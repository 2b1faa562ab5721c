export const account = {
    activity: {
        empty: 'Ilmoituksesi ja äänesi näkyvät tässä. Napauta Ilmoita, kun ohitat poliisipartion tai siirrettävän kameran.',
        label: 'Ilmoitukset ja äänet',
    },
    address: {
        either: {
            error: 'Anna sähköpostiosoite tai Farbeamin kattaman maan puhelinnumero, jonka alussa on +.',
            label: 'Sähköposti tai puhelin',
        },
        mail: {
            error: 'Anna sähköpostiosoite, kuten nimi@example.com.',
            label: 'Sähköposti',
        },
        sms: {
            error: 'Anna Farbeamin kattaman maan puhelinnumero, jonka alussa on +.',
            label: 'Puhelin',
        },
    },
    back: 'Takaisin kirjautumiseen',
    code: {
        again: 'Pyydä uusi koodi',
        body: 'Lähetämme sinulle kertakäyttöisen koodin. Salasanaa ei tarvita.',
        error: 'Anna koodin {{digits}} numeroa.',
        label: 'Koodi',
        passwordRemoved:
            'Vanha salasana ei turvallisuussyistä enää toimi. Voit asettaa uuden.',
        send: 'Lähetä koodi',
        sent: 'Anna koodi, jonka lähetimme sinulle: {{address}}.',
        title: 'Kirjaudu koodilla',
    },
    deletion: {
        action: 'Poista tili',
        body: 'Kirjautumistietosi, nimesi ja pisteesi poistetaan pysyvästi, eikä mitään lähettämääsi enää yhdistetä sinuun. Matkat ja videot jäävät puhelimeen.',
        done: 'Tilisi on poistettu.',
        title: 'Poistetaanko tilisi?',
    },
    drawerHint: 'Ilmoita ja äänestä',
    intro: {
        body: 'Kirjautuneena voit ilmoittaa poliisipartioista ja siirrettävistä kameroista. Varoitukset toimivat ilman tiliä.',
        title: 'Varoita muita',
    },
    mode: 'Kirjaudu tai luo tili',
    name: {
        change: 'Vaihda nimesi',
        error: 'Käytä {{min}}–{{max}} näkyvää merkkiä.',
        label: 'Muille näkyvä nimi',
    },
    offline: 'Ei verkkoyhteyttä. Ilmoitukset ja äänet odottavat puhelimessa.',
    password: 'Salasana',
    rating: 'Pisteet',
    reports: 'Ilmoitukset',
    reset: {
        body: 'Lähetämme sähköpostiisi linkin, jolla valitset uuden salasanan.',
        send: 'Lähetä linkki',
        sent: 'Jos osoitteella {{email}} on tili, linkki on matkalla.',
        title: 'Unohditko salasanan?',
    },
    signIn: { action: 'Kirjaudu', passwordError: 'Anna salasanasi.' },
    signOut: 'Kirjaudu ulos',
    signUp: {
        action: 'Luo tili',
        passwordError: 'Käytä vähintään {{min}} merkkiä.',
    },
    signedIn: 'Kirjautunut',
    signedInAs: 'Kirjautunut tunnuksella',
    slow: 'Tämä kestää tavallista kauemmin. Varoitukset toimivat sillä välin.',
};
