// Invented roads with invented hazards, laid out the same way in every country.
import { movePoint } from '@farbeam/functions/shared/geometry.js';
import { mapValues } from 'es-toolkit';
import { createCar } from '../simulator/scripted-car.js';
import { SAMPLE_ORIGINS } from './sample-places.js';

function city({ car, go, put }) {
    put('fixed_speed', 430, { lanes: [1, 2], speedLimit: 60 });
    go(car.drive(70, 520), car.drive(50, 280), car.drive(25, 40, 90));
    put('red_light', 420, { controls: ['red_light', 'stop_line'] });
    go(
        car.drive(50, 380),
        car.stand(8),
        car.drive(50, 360),
        car.drive(30, 50, -70),
    );
    put('phone_control', 400);
    put('seatbelt_control', 410);
    put('police_post', 900);
    go(car.drive(55, 1100), car.stand(3));
}

function motorway({ car, go, put }) {
    put('fixed_speed', 850, { lanes: [1, 2, 3], speedLimit: 110 });
    go(car.drive(120, 1000), car.drive(105, 700, 25));
    put('wild_animals', 800, { direction: null });
    put('mobile_camera', 1900, { speedLimit: 90 });
    go(car.drive(105, 1300), car.drive(88, 900));
}

function tunnel({ car, go, put }) {
    put('dangerous_section', 420, { direction: null });
    go(car.drive(70, 600));
    car.drive(70, 700);
    put('fixed_speed', 450, { speedLimit: 70 });
    put('other', 950, { direction: null });
    go(car.drive(68, 1100));
}

function commute({ car, go, marks, put }) {
    put('average_speed', 750, { sectionEnd: car.ahead(2750), speedLimit: 90 });
    go(car.drive(88, 750), car.drive(112, 900), car.drive(75, 1500));
    // On the frontage road, 45 m to the right.
    put('fixed_speed', 900, { speedLimit: 40, ...car.ahead(900, 45) });
    marks.sideRoad = [car.ahead(100, 45), car.ahead(1400, 45)];
    go(car.drive(78, 1400));
    marks.report = { ...car.ahead(400), heading: car.place().heading };
    go(car.drive(55, 650), car.stand(20));
}

const SCRIPTS = {
    city: { eastM: 0, script: city },
    motorway: { eastM: 3000, script: motorway },
    tunnel: { eastM: -2000, script: tunnel },
    commute: { eastM: -4000, script: commute },
};

/** By name: `{fixes, hazards, marks}`. The commute marks a side road, and the place for a community report. */
export function buildSampleDrives(country) {
    return mapValues(SCRIPTS, ({ eastM, script }, name) => {
        const car = createCar({
            ...movePoint(SAMPLE_ORIGINS[country], 90, eastM),
            heading: 10,
            t: 0,
        });
        const drive = { fixes: [], hazards: [], marks: {} };

        script({
            car,
            go: (...legs) => drive.fixes.push(...legs.flat()),
            marks: drive.marks,
            put: (type, aheadM, fields) =>
                drive.hazards.push({
                    direction: Math.round(car.place().heading),
                    id: `sample-${country}-${name}-${drive.hazards.length + 1}`,
                    type,
                    ...car.ahead(aheadM),
                    ...fields,
                }),
        });

        return drive;
    });
}
