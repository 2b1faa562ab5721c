export const community = {
    about: {
        borders: {
            body: 'Rapid-editoriprojektin country-coder, ISC-lisenssi.',
            title: 'Valtioiden rajat',
        },
        design: {
            body: 'Onest, Chivo Mono ja JetBrains Mono: SIL Open Font License. Lucide: ISC-lisenssi.',
            title: 'Fontit ja kuvakkeet',
        },
        hazards: {
            body: 'Ylläpitäjiemme kokoamia ja kuljettajien ilmoittamia. Voi sisältää tietoja: ©\u00A0OpenStreetMapin tekijät, ODbL-lisenssi.',
            title: 'Kamerat ja vaarat',
        },
        label: 'Tietoja',
        map: {
            body: '©\u00A0Mapbox, ©\u00A0OpenStreetMapin tekijät.',
            title: 'Kartta',
        },
        privacy: 'Tietosuoja',
    },
    errors: {
        'already-voted': 'Olet jo äänestänyt tästä.',
        disabled: 'Tämä tili on estetty. Kirjoita meille Lisää-osiosta.',
        'email-taken':
            'Tällä osoitteella on jo tili. Kirjaudu sisään tai vaihda salasana.',
        expired: 'Ilmoitus vanheni ennen kuin se saatiin lähetettyä.',
        invalid: 'Palvelin ei hyväksynyt näitä tietoja.',
        'no-position':
            'Ilmoitus tarvitsee sijaintisi. Pidä varoitukset päällä ja odota GPS-signaalia.',
        'not-found': 'Kohdetta ei enää ole, joten ääntäsi ei laskettu.',
        offline:
            'Yhteyttä ei ole tai se on liian hidas. Yritä uudelleen, kun olet verkossa.',
        'one-a-minute':
            'Voit ilmoittaa kerran minuutissa. Yritä hetken päästä uudelleen.',
        'own-report': 'Et voi äänestää omasta ilmoituksestasi.',
        'reports-off': 'Yhteisön ilmoitukset eivät ole käytössä tässä maassa.',
        server: 'Palvelin ei vastaa. Yritä myöhemmin uudelleen.',
        'too-large': 'Tämä on liian pitkä lähetettäväksi.',
        'too-soon': 'Liian monta yritystä. Odota hetki ja yritä uudelleen.',
        unauthenticated: 'Kirjautumisesi on päättynyt. Kirjaudu uudelleen.',
        uncovered: 'Ilmoitukset toimivat vain Farbeamin kattamissa maissa.',
        'weak-password': 'Salasana on liian helppo arvata. Valitse toinen.',
        'wrong-code':
            'Koodi on väärä tai vanhentunut. Tarkista se tai pyydä uusi.',
        'wrong-password': 'Sähköpostiosoite tai salasana on väärä.',
    },
    feedback: {
        contact: 'Yhteystieto (valinnainen)',
        contactError: 'Käytä enintään {{max}} merkkiä.',
        contactHint: 'Sähköposti tai puhelin',
        history: 'Viestisi',
        label: 'Palaute',
        message: 'Viesti',
        messageError: 'Kirjoita {{min}}–{{max}} merkkiä.',
        send: 'Lähetä',
        thanks: 'Kiitos palautteestasi.',
        topic: 'Aihe',
        topics: { complaint: 'Valitus', idea: 'Idea', question: 'Kysymys' },
    },
    notices: {
        'report-confirmed': 'Ilmoituksesi vahvistettiin.',
        'report-hidden':
            'Ilmoituksesi piilotettiin: muut kuljettajat eivät nähneet kohdetta.',
    },
    outbox: {
        confirm: 'Vahvistit',
        dismiss: 'Kiistit',
        report: 'Ilmoitit',
        states: { queued: 'Jonossa', rejected: 'Hylätty', sent: 'Lähetetty' },
    },
    rating: {
        empty: {
            body: 'Ilmoita poliisipartiosta tai siirrettävästä kamerasta ja nouse kärkeen.',
            title: 'Ei vielä pisteitä',
        },
        failed: 'Pistetilasto ei latautunut',
        label: 'Yhteisö',
        period: 'Ajanjakso',
        periods: { 'all-time': 'Kaikki ajat', weekly: 'Tämä viikko' },
        place: 'Sijoituksesi',
        points: 'Pisteesi',
        rules: 'Ilmoituksesta saa 1 pisteen ja jokaisesta vahvistuksesta 1 lisää. Piilotettu ilmoitus vie 2.',
        signIn: 'Kerää pisteitä omilla ilmoituksillasi',
        you: 'Sinä',
    },
    report: {
        action: 'Ilmoita',
        done: 'Valmis',
        queued: {
            body: 'Se on tallennettu ja lähtee heti kun mahdollista.',
            title: 'Ilmoitus on jonossa',
        },
        rejected: { title: 'Ilmoitus hylättiin' },
        sent: {
            body: 'Kiitos. Perässäsi tulevat saavat varoituksen.',
            title: 'Ilmoitus lähetetty',
        },
        signIn: {
            body: 'Ilmoittaminen ja äänestäminen vaativat tilin. Muut kuljettajat eivät näe ilmoittajaa.',
            title: 'Kirjaudu, niin voit ilmoittaa',
        },
        subtitle: 'Tässä, ajosuunnassasi',
    },
    stillThere: {
        confirm: 'Kyllä',
        dismiss: 'Ei',
        thanks: 'Kiitos vastauksestasi.',
        title: 'Yhä paikalla?',
    },
    votes: {
        confirm: 'Vahvista',
        dismiss: 'Kiistä',
        own: 'Ilmoitit tämän itse, joten muut äänestävät.',
        queued: 'Äänesi on tallennettu ja lähtee heti kun mahdollista.',
        sent: 'Äänesi on laskettu.',
        sent_official: 'Äänesi välitettiin tietokannan ylläpitäjille.',
        signIn: 'Kirjaudu ja äänestä',
    },
};
