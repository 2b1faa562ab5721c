export const settings = {
    display: {
        hud: 'HUD-kirkkaus',
        hudDetail: 'Himmennä yöllä.',
        label: 'Näyttö',
        language: 'Kieli',
        phoneLanguage: 'Puhelimen kieli',
    },
    distance: {
        city: 'Taajama',
        cityDetail: 'Enintään 80 km/h',
        highway: 'Maantie',
        highwayDetail: 'Yli 80 km/h',
        label: 'Varoitusetäisyys',
    },
    silences: {
        emptyBody:
            'Jos rinnakkaistien kamera varoittaa turhaan, avaa matka ja napauta ”Ei minun tieni”.',
        emptyTitle: 'Mitään ei ole vaiennettu',
        undo: 'Kumoa',
    },
    trips: {
        auto: 'Aloita matkat automaattisesti',
        autoDetail:
            'Muuten matka aloitetaan ja päätetään ajonäkymän painikkeella.',
        tolerance: 'Ylinopeuden toleranssi',
        toleranceDetail:
            'Koskee ylinopeuslokia. Puhe noudattaa itse rajoitusta.',
    },
    types: 'Varoita näistä',
    voice: {
        detail: 'Musiikki ja navigointi hiljenevät, kun Farbeam puhuu.',
        hints: {
            auto: 'Farbeam puhuu sinne, minne puhelin kulloinkin toistaa: Bluetoothiin, AUX-liitäntään tai kaiuttimeen.',
            aux: 'Kytke johto ja valitse soittimesta AUX-tulo.',
            bluetooth:
                'Valitse soittimesta Bluetooth-tulo, muuten et kuule mitään. Farbeam odottaa hetken, että soitin herää.',
            speaker:
                'Katkaise Bluetooth-ääni ja lisää median äänenvoimakkuutta.',
        },
        label: 'Puhe',
        route: 'Miten kuuntelet?',
        routes: {
            auto: 'Vaihtelee',
            aux: 'AUX',
            bluetooth: 'Bluetooth',
            speaker: 'Kaiutin',
        },
        test: 'Kokeile puhetta',
        title: 'Puhutut varoitukset',
    },
};
