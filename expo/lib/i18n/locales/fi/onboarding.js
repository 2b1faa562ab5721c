export const onboarding = {
    battery: {
        action: 'Selvä',
        body: 'GPS:n ja GLONASSin jatkuva käyttö taustalla kuluttaa akkua ja lyhentää sen käyttöikää.',
        charge: {
            body: 'Etenkin pitkillä matkoilla ja kun autokamera tai HUD on päällä.',
            title: 'Lataa autossa',
        },
        rest: {
            body: 'Kun auto on seissyt kaksi tuntia sovelluksen ollessa taustalla, GPS ja varoitukset sammuvat. Avaa Farbeam ennen seuraavaa ajoa.',
            title: 'Se lepää kanssasi',
        },
        title: 'Muista akku',
    },
    continue: 'Jatka',
    notNow: 'Ei nyt',
    privacy:
        'Matkasi pysyvät tässä puhelimessa. Sijaintisi lähtee siitä vain tekemissäsi ilmoituksissa ja vienneissä sekä karttaa ladattaessa.',
    region: {
        action: 'Lähde liikkeelle',
        body: 'Farbeam lataa maan kamerat ja vaarat ja varoittaa sen jälkeen ilman verkkoa. Voit lisätä muita maita myöhemmin.',
        title: 'Missä ajat?',
    },
    safety: {
        action: 'Ajan turvallisesti',
        body: 'Noudata liikennesääntöjä ja nopeusrajoituksia. Farbeam on apuväline, ja vastuu on aina kuljettajalla.',
        hands: {
            body: 'Tee asetukset ennen lähtöä. Kirjoittaminen on estetty ajon aikana.',
            title: 'Katse tiehen',
        },
        listen: {
            body: 'Kamerat ja vaarat kerrotaan ääneen musiikin tai navigoinnin päälle.',
            title: 'Riittää, että kuuntelet',
        },
        signs: {
            body: 'Mikään tietokanta ei tunne kaikkia kameroita ja uusia rajoituksia.',
            title: 'Liikennemerkit ensin',
        },
        title: 'Turvallisuus ensin',
    },
    step: '{{number}}/{{total}}',
};
