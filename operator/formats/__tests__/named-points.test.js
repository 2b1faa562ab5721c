import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues } from 'es-toolkit';
import { limitInName, limitInValue } from '../speed-limits.js';
import { readSample } from './read-sample.js';

test('a name gives a limit after @, before a unit or after a camera word, and never a house number', () => {
    const limits = {
        'A7@100': 100,
        'Bahnhofstraße 30': null,
        'Blitzer (70) Ringweg 30': 70,
        'Blitzer Hauptstraße 50': null,
        'Camera 17': null,
        'DE Radar DE 120': 120,
        'Kamerastraße 30': null,
        'Radar 100 m nach der Brücke': null,
        'Radar 50a': null,
        'Radar 80/60': 60,
        'Radar @0': null,
        'Ringweg 12, 50 km/h': 50,
        'Ringweg 12,50 km/h': 50,
        'Ringweg 12 / 50 km/h': 50,
        'Tempo-30-Zone': 30,
        'Камера 40 лет Победы': null,
        'Камера 60км/ч, ул. Мира, 20': 60,
        'Радар (70 км/год) вул. Садова, 40': 70,
    };

    assert.deepEqual(
        mapValues(limits, (_, name) => limitInName(name)),
        limits,
    );
});

test('a limit field gives its lowest limit in km/h', () => {
    const limits = {
        '-1': null,
        0: null,
        '30 mph': 48,
        '50.0': 50,
        '70 or 50': 50,
        '70,50': 50,
        '80\n60': 60,
        999: null,
        signals: null,
    };

    assert.deepEqual(
        mapValues(limits, (_, value) => limitInValue(value)),
        limits,
    );
});

test('a point keeps its id when rows move and its name or limit changes', () => {
    const first = readSample(
        '10.1,51.1,Radar 50\n10.2,51.2,Radar 70',
        'id',
    ).rows;
    const second = readSample(
        '10.3,51.3,New\n10.2,51.2,Ring @60\n10.1,51.1,Radar 50',
        'id',
    ).rows;

    assert.deepEqual(second.slice(1).reverse(), first);
});

test('a repeated point is one hazard with the lower limit', () => {
    assert.deepEqual(
        readSample('10.1,51.1,Radar 70\n10.1,51.1,Radar 50', 'speedLimit'),
        {
            rows: [[50]],
            skipped: ['line 2: it repeats line 1'],
        },
    );
});

test('a list keeps its border towns, whoever the neighbour is, and not the towns beyond', () => {
    assert.deepEqual(
        readSample(
            '24.1466,65.8481,Tornio\n28.5464,60.9606,Nuijamaa\n28.75,60.71,Vyborg',
            'lat',
            { country: 'FI' },
        ),
        {
            rows: [[65.8481], [60.9606]],
            skipped: ['line 3: 60.71, 28.75 is outside FI'],
        },
    );
});

test('a POI table with a header may put latitude first', () => {
    assert.deepEqual(
        readSample(
            'Name,Latitude,Longitude,Speed limit\nRingweg 30,51.1,10.1,70',
            'lat speedLimit',
        ).rows,
        [[51.1, 70]],
    );
});

test('GPX gives its waypoints and not its tracks', () => {
    const gpx = `
<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="51.1" lon="10.1"><name>Rotlicht &amp; Tempo</name><desc><![CDATA[<b>50 km/h</b>]]></desc></wpt>
<wpt><name>Lost</name></wpt>
<trk><trkseg><trkpt lat="51.2" lon="10.2"/></trkseg></trk></gpx>`;

    assert.deepEqual(readSample(gpx, 'type speedLimit'), {
        rows: [['red_light', 50]],
        skipped: ['line 4: it has no position'],
    });
});

test('KML gives the points of every folder, with a limit from their data and no direction', () => {
    const kml = `<kml><Document><Folder><Folder><Placemark><name>Ringweg 30</name><ExtendedData>
<Data name="direction"><value>90</value></Data><Data name="Speed limit"><value>80 60</value></Data>
</ExtendedData><Point><coordinates> 10.1,51.1,0 </coordinates></Point></Placemark></Folder></Folder>
<Placemark><LineString><coordinates>10.1,51.1 10.2,51.2</coordinates></LineString></Placemark>
<Placemark><description><![CDATA[№: 20<br>Обмеження швидкості руху: 90<br>70<br>Км: 40]]></description>
<Point><coordinates>10.3,51.3</coordinates></Point></Placemark></Document></kml>`;

    assert.deepEqual(
        readSample(kml, 'lat speedLimit direction bothDirections'),
        {
            rows: [
                [51.1, 60, null, true],
                [51.3, 70, null, true],
            ],
            skipped: ['line 4: it has no position'],
        },
    );
});
