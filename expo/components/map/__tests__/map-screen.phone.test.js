import '@rnmapbox/maps/setup-jest';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, NativeModules, processColor } from 'react-native';
import { createCar } from '../../../../dev/simulator/scripted-car.js';
import { settle } from '../../../../dev/stand-ins/virtual-clock.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { renderOnPhone } from '../../../../test/phone/render-on-phone.js';
import { createMapboxView } from '../../../lib/services/mapbox-view.js';
import { selectObjects } from '../../../lib/store/objects/objects-slice.js';
import { PALETTES } from '../../design-system/theme.js';
import MapScreen from '../map-screen.js';
import { TrackMap } from '../track-map.js';

const Stack = createNativeStackNavigator();
const CAMERA = {
    controls: ['bus_lane'],
    createdAt: '2027-01-01T08:00:00Z',
    direction: 90,
    id: 'camera',
    lanes: [1, 2],
    lat: 55.754,
    lon: 37.62,
    speedLimit: 60,
    type: 'fixed_speed',
};

// Both native modules have these events, but the library's mock lacks them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
    CameraChanged: 'CameraChanged',
    MapLoadingError: 'MapLoadingError',
});

const natives = (type) =>
    screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && node.type.endsWith(type),
    );
const source = (id) =>
    natives('ShapeSource').find(({ props }) => props.id === id);
const featuresOf = (id) => JSON.parse(source(id).props.shape).features;
const mapProps = () => screen.UNSAFE_getByType(MapView).props;
const nativeStyle = () => natives('MapView')[0].props.styleURL;

function perform(work) {
    return act(async () => {
        await work();
        await settle();
    });
}

function emit(handler, payload) {
    return perform(() => handler({ nativeEvent: { payload } }));
}

async function show(component, { token = 'pk.test', ...options } = {}) {
    const car = createCar({ lat: 55.75, lon: 37.62, t: START_MS });
    const phone = await startVirtualPhone({
        hazards: [CAMERA],
        services: { MapView: createMapboxView(token) },
        ...options,
    });

    await phone.drive(car.stand(2));
    renderOnPhone(
        phone,
        <Stack.Navigator>
            <Stack.Screen component={component} name="Map" />
        </Stack.Navigator>,
    );
    await act(settle);

    if (token) {
        await perform(() =>
            fireEvent(screen.getByTestId(/-map$/), 'layout', {
                nativeEvent: { layout: { height: 844, width: 390 } },
            }),
        );
    }

    return { car, phone };
}

afterEach(() => jest.restoreAllMocks());

test('Mapbox gets its token, no telemetry, and the hazards with their layers and images', async () => {
    const { phone } = await show(MapScreen);

    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith(
        'pk.test',
    );
    expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(
        false,
    );
    expect(featuresOf('hazards')).toMatchObject([
        { properties: { direction: 90, id: 'camera', type: 'fixed_speed' } },
    ]);
    expect(
        natives('SymbolLayer').find(
            ({ props }) => props.id === 'hazard-markers',
        ).props,
    ).toMatchObject({
        reactStyle: { iconAllowOverlap: { stylevalue: { value: true } } },
        sourceID: 'hazards',
    });
    expect(natives('Images')[0].props.images).toHaveProperty('fixed_speed');

    await perform(() =>
        phone.install('RU', [{ ...CAMERA, type: 'red_light' }], 2),
    );
    expect(featuresOf('hazards')[0].properties.type).toBe('red_light');
});

test('a tap on a marker opens its detail', async () => {
    await show(MapScreen);
    await emit(source('hazards').props.onMapboxShapeSourcePress, {
        coordinates: { latitude: CAMERA.lat, longitude: CAMERA.lon },
        features: featuresOf('hazards'),
    });

    for (const text of [
        'Speed camera',
        'Bus lane check',
        'East, 90°',
        '1–2',
        '3 days ago',
        'Official database',
    ]) {
        expect(screen.getByTestId('hazard-sheet')).toHaveTextContent(text, {
            exact: false,
        });
    }

    expect(screen.getByTestId('hazard-limit')).toHaveTextContent(/^60\skm\/h$/);
    expect(screen.getByTestId('hazard-confirm-button')).toBeOnTheScreen();
});

test('a long press adds an object there, with a direction set by screen reader', async () => {
    const { phone } = await show(MapScreen);

    await emit(natives('MapView')[0].props.onLongPress, {
        geometry: { coordinates: [37.623, 55.749] },
    });
    await perform(() => fireEvent.press(screen.getByTestId('object-ways-one')));
    await perform(() =>
        fireEvent(
            screen.getByTestId('object-direction-dial'),
            'accessibilityAction',
            { nativeEvent: { actionName: 'decrement' } },
        ),
    );
    await perform(() =>
        [1, 2].forEach(() =>
            fireEvent.press(screen.getByTestId('object-save-button')),
        ),
    );

    expect(phone.select(selectObjects)).toMatchObject([
        { direction: 355, lat: 55.749, lon: 37.623 },
    ]);
    expect(featuresOf('hazards')).toHaveLength(2);
});

test('the object form names its picker, and puts the keyboard away before asking to discard', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await show(MapScreen);
    await emit(natives('MapView')[0].props.onLongPress, {
        geometry: { coordinates: [37.623, 55.749] },
    });
    expect(screen.getByTestId('object-type')).toHaveAccessibleName('Type');

    await perform(() =>
        fireEvent.changeText(screen.getByTestId('object-note'), 'Elk'),
    );
    dismiss.mockClear();
    await perform(
        () => void fireEvent.press(screen.getByTestId('object-cancel-button')),
    );
    expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
    expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a fix moves the car and redraws nothing else, and nothing at all in the background', async () => {
    const { car, phone } = await show(MapScreen);
    const render = jest.spyOn(ShapeSource.prototype, 'render');

    car.turn(45);
    await act(() => phone.drive(car.run(20, 3)));
    expect(featuresOf('car')).toMatchObject([
        {
            geometry: { coordinates: [car.place().lon, car.place().lat] },
            properties: { heading: 45 },
        },
    ]);
    expect(new Set(render.mock.contexts.map(({ props }) => props.id))).toEqual(
        new Set(['car']),
    );

    await perform(() => phone.device.set({ isInForeground: false }));
    render.mockClear();
    await act(() => phone.drive(car.run(20, 3)));
    expect(render).not.toHaveBeenCalled();
});

test('panning away stops following and swaps the hazards for those in view', async () => {
    await show(MapScreen, {
        hazards: [CAMERA, { ...CAMERA, id: 'far', lon: 39 }],
    });
    await emit(natives('MapView')[0].props.onCameraChanged, {
        gestures: { isGestureActive: true },
        properties: { center: [39, CAMERA.lat], zoom: 15 },
    });

    expect(featuresOf('hazards')).toMatchObject([
        { properties: { id: 'far' } },
    ]);
    expect(screen.getByLabelText('Follow my position')).toBeOnTheScreen();
});

test('a style that fails gives way to a plain background until the connection returns', async () => {
    const { phone } = await show(MapScreen, { device: { isOnline: false } });

    await perform(mapProps().onMapLoadingError);
    expect(JSON.parse(nativeStyle()).layers).toMatchObject([
        { type: 'background' },
    ]);
    expect(featuresOf('hazards')).toHaveLength(1);

    await perform(() => phone.device.set({ isOnline: true }));
    await perform(mapProps().onDidFinishLoadingStyle);
    await perform(mapProps().onMapLoadingError);
    expect(nativeStyle()).toMatch(/^mapbox:/);
});

test('a style that never answers gives way too', async () => {
    const { phone } = await show(MapScreen, { device: { isOnline: false } });

    expect(nativeStyle()).toMatch(/^mapbox:/);
    await perform(() => phone.clock.advanceTo(phone.clock.now() + 3000));
    expect(JSON.parse(nativeStyle()).sources).toEqual({});
});

test('a track has its line, with speeding in red', async () => {
    const points = createCar({ lat: 55.75, lon: 37.62, t: 0 })
        .run(70, 20)
        .map((fix) => ({ ...fix, link: 'step' }));
    const events = [{ durationS: 5, startedAt: '1970-01-01T00:00:05Z' }];

    await show(() => (
        <TrackMap
            focus={points[4]}
            points={points}
            speedingEvents={events}
            testID="trip-map"
        />
    ));

    expect(
        featuresOf('track').map(({ properties }) => properties.kind),
    ).toEqual(['driven', 'speeding']);
    expect(
        natives('LineLayer').find(({ props }) => props.id === 'track-speeding')
            .props.reactStyle.lineColor.stylevalue.value,
    ).toBe(processColor(PALETTES.light.danger));
    expect(featuresOf('ends')).toHaveLength(2);
    expect(featuresOf('focus')).toHaveLength(1);
});

test('with no token, the map says so', async () => {
    await show(MapScreen, { token: null });

    expect(screen.getByText(/no Mapbox token/)).toBeOnTheScreen();
    expect(natives('MapView')).toEqual([]);
});
