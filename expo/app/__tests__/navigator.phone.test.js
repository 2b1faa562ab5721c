import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCar } from '../../../dev/simulator/scripted-car.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../dev/stand-ins/virtual-phone.js';
import { renderOnPhone } from '../../../test/phone/render-on-phone.js';
import { Navigator } from '../navigator.js';

test('Drive shows a warning, and the HUD mirrors it until it is tapped', async () => {
    const car = createCar({ lat: 55.75, lon: 37.62, t: START_MS });
    const phone = await startVirtualPhone({
        hazards: [
            {
                id: 'c',
                lanes: [1, 2],
                speedLimit: 60,
                type: 'fixed_speed',
                ...car.ahead(400),
            },
        ],
    });

    renderOnPhone(phone, <Navigator />);
    await act(() => phone.drive(car.drive(72, 200)));

    expect(screen.getByTestId('drive-speed')).toHaveTextContent('72');
    expect(screen.getByLabelText('Speed limit 60')).toBeOnTheScreen();
    expect(screen.getByText('Lanes 1–2')).toBeOnTheScreen();

    fireEvent.press(screen.getByTestId('drive-hud-button'));
    expect(screen.getByTestId('hud-mirror')).toHaveStyle({
        transform: [{ scaleX: -1 }],
    });
    expect([...phone.device.awakeTags]).toEqual(['hud']);

    fireEvent.press(screen.getByTestId('hud-screen'));
    expect([...phone.device.awakeTags]).toEqual([]);
});
