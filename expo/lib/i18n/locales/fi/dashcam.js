export const dashcam = {
    access: {
        camera: {
            allow: 'Salli kamera',
            denied: {
                body: 'Salli Farbeamin käyttää kameraa järjestelmän asetuksissa, jotta voit kuvata. Varoitukset ja matkat toimivat ilmankin.',
                title: 'Kameraa ei ole sallittu',
            },
            undetermined: {
                body: 'Farbeam kuvaa tietä lyhyinä leikkeinä ja varoittaa samalla. Leikkeet pysyvät puhelimessa, eikä niitä lähetetä minnekään.',
                title: 'Käytä puhelinta autokamerana',
            },
        },
        microphone: {
            allow: 'Salli mikrofoni',
            denied: {
                body: 'Leikkeet tallentuvat ilman ääntä.',
                title: 'Mikrofonia ei ole sallittu',
            },
            undetermined: {
                body: 'Leikkeet ovat äänettömiä, kunnes sallit sen.',
                title: 'Ääni vaatii mikrofonin',
            },
        },
    },
    clip: {
        duration: 'Kesto',
        gone: {
            body: 'Se on poistettu. Suojaa leikkeet, jotka haluat säilyttää.',
            title: 'Leikettä ei enää ole',
        },
        noTrip: 'Ei matkaa',
        protect: 'Suojaa',
        protected: 'Suojattu',
        protectedDetail: 'Säilyy, kunnes poistat sen.',
        share: 'Jaa',
        size: 'Koko',
        trip: 'Matka\u00A0klo\u00A0{{time}}',
        unplayable:
            'Leikettä ei voi toistaa tässä. Kuvaus on ehkä katkennut. Voit silti jakaa tiedoston.',
        unprotect: 'Poista suojaus',
        unprotected: 'Ei suojattu',
        unprotectedDetail: 'Poistetaan, kun uudet leikkeet tarvitsevat tilaa.',
    },
    clips: {
        count_one: '{{count}} leike',
        count_other: '{{count}} leikettä',
        empty: {
            body: 'Suuntaa kamera tielle ja aloita kuvaus. Se jatkuu myös Farbeamin muissa näkymissä.',
            title: 'Ei vielä leikkeitä',
        },
        more: 'Näytä lisää',
        noneOfMoment: 'Ei leikettä tuolta hetkeltä',
    },
    failures: {
        delete: 'Leikettä ei voitu poistaa. Yritä uudelleen.',
        lost: 'Viimeisin leike katkesi ennen kuin videota ehti tallentua.',
        protect:
            'Suojausta ei voitu muuttaa. Vapauta tilaa ja yritä uudelleen.',
        save: 'Leikettä ei voitu tallentaa. Vapauta tilaa puhelimesta.',
        share: 'Leikettä ei voitu jakaa. Yritä uudelleen.',
    },
    keep: {
        action: 'Säilytä tämä',
        both: 'Tämä ja edellinen leike on suojattu.',
        done: 'Säilytetty',
        one: 'Tämä leike on suojattu.',
    },
    label: 'Vain tässä puhelimessa',
    mark: 'REC',
    notices: {
        background: {
            body: 'Puhelin sallii kuvaamisen vain, kun Farbeam on näytöllä.',
            title: 'Taustalla ei kuvattu',
        },
        cameraFailed: {
            body: 'Mitään ei tallennu. Sulje muut kameraa käyttävät sovellukset.',
            title: 'Kamera ei vastaa',
        },
        capFull: {
            body: 'Suojatut leikkeet täyttävät tilarajan. Poista niitä tai nosta rajaa.',
            title: 'Kuvaus pysähtyi',
        },
        noCamera: {
            body: 'Farbeamilla ei ole lupaa käyttää kameraa.',
            title: 'Autokamera ei kuvaa',
        },
        phoneFull: {
            body: 'Puhelin on lähes täynnä. Poista leikkeitä tai muita tiedostoja.',
            title: 'Kuvaus pysähtyi',
        },
        saveFailed: {
            body: 'Leikettä ei voitu tallentaa. Vapauta tilaa puhelimesta.',
            title: 'Kuvaus pysähtyi',
        },
    },
    open: 'Avaa autokamera',
    record: 'Aloita kuvaus',
    recording: 'Autokamera kuvaa',
    remove: {
        body: 'Videota ei voi palauttaa.',
        protectedBody:
            'Olet suojannut tämän leikkeen. Videota ei voi palauttaa.',
        title: 'Poistetaanko leike?',
    },
    settings: {
        auto: 'Aloita kuvaus automaattisesti',
        autoDetail:
            'Kuvaa jokaisen matkan, kun Farbeam on näytöllä. Taustalla puhelin estää kameran käytön.',
        cap: 'Tilaraja',
        capDetail:
            'Noin {{duration}} videota. Vanhimmat suojaamattomat leikkeet poistetaan uusien tieltä.',
        length: 'Leikkeen pituus',
        lower: {
            action: 'Pienennä ja poista',
            body: 'Tämä raja poistaa {{size}} suojaamatonta videota, josta uusin on kuvattu {{until}}. Suojatut leikkeet säilyvät.',
            title_one: 'Poistetaanko {{count}} leike?',
            title_other: 'Poistetaanko {{count}} leikettä?',
        },
        sound: 'Tallenna ääni',
        soundDetail: 'Mikrofoni voi keskeyttää musiikin.',
    },
    spoken: {
        paused: 'Autokamera ei voi kuvata taustalla.',
        stopped: 'Autokamera ei kuvaa.',
    },
    stop: 'Lopeta',
    storage: {
        label: 'Käytetty tila',
        loop: 'Kun tila täyttyy, vanhimmat leikkeet poistetaan.',
        protected: 'Suojattu: {{size}}',
        raise: 'Avaa asetukset',
        used: '{{used}} / {{cap}}',
    },
};
