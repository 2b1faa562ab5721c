import { act, fireEvent, screen } from '@testing-library/react-native';
import { createVirtualAuth } from '../../../../dev/stand-ins/virtual-auth.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { renderOnPhone } from '../../../../test/phone/render-on-phone.js';
import { Navigator } from '../../../app/navigator.js';
import { AppError } from '../../../lib/app-error.js';

const press = (testId) =>
    act(async () => void fireEvent.press(screen.getByTestId(testId)));

async function openAccountFromReport({ channels = [], signIn }) {
    const services = {
        api: { get: async () => ({ channels }) },
        auth: { ...createVirtualAuth(), signIn },
    };

    renderOnPhone(await startVirtualPhone({ services }), <Navigator />);
    await press('drive-report-button');
    await press('report-sign-in-button');
}

afterEach(() => jest.useRealTimers());

test('sign-in by code is hidden when the server has no sender', async () => {
    await openAccountFromReport({ channels: [] });

    expect(screen.getByText('Forgot your password?')).toBeOnTheScreen();
    expect(screen.queryByText('Sign in with a code')).toBeNull();
});

test('with only an SMS sender, the code form asks for a phone number', async () => {
    await openAccountFromReport({ channels: ['sms'] });
    await press('account-code-button');

    expect(screen.getByLabelText('Phone')).toHaveProp('inputMode', 'tel');
});

test('a slow sign-in says so, then shows its error and keeps what was typed', async () => {
    let fail;

    await openAccountFromReport({
        signIn: () => new Promise((_, reject) => (fail = reject)),
    });
    jest.useFakeTimers();
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'driver@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
    await press('account-submit-button');
    await act(async () => jest.advanceTimersByTime(6000));
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();

    await act(async () => fail(new AppError('offline')));
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('driver@example.com')).toBeOnTheScreen();
});
