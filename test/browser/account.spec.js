import { expect } from '@playwright/test';
import { fetchInbox, followResetLink } from '../../dev/stand-ins/dev-inbox.js';
import { test } from './app-driver.js';
import {
    emulators,
    newCredentials,
    signUp,
    submitForm,
} from './community-steps.js';

async function findSent(kind, address) {
    return (await fetchInbox(emulators()))[kind].find(
        ({ to }) => to === address,
    );
}

test('an account survives a restart, takes a new name and a new password, and is deleted', async ({
    app,
}) => {
    await app.start();
    await app.goTo('account');

    const { email, password } = await signUp(app);
    const renewed = { email, password: `${password}-new` };

    await app.restart();
    await app.goTo('account');
    await app.byId('account-rename-button').click();
    await submitForm(app, { 'display-name': '<b>Night</b> shift' });
    await expect(app.byId('account-name')).toHaveText('<b>Night</b> shift');

    await app.byId('account-sign-out-button').click();
    await app.byId('account-reset-button').click();
    await submitForm(app, { email });
    await expect(app.byId('account-reset-sent')).toContainText(email);
    await followResetLink(
        (await findSent('resets', email)).link,
        renewed.password,
    );
    await app.byId('account-back-button').click();
    await submitForm(app, renewed);
    await expect(app.byId('account-name')).toHaveText('<b>Night</b> shift');

    await app.byId('account-delete-button').click();
    await app.byId('confirm-yes-button').click();
    await submitForm(app, renewed);
    await expect(app.byId('account-error')).toHaveText(
        'The e-mail address or password is wrong.',
    );
});

test('a code from the inbox signs in where a wrong one does not, and push notices then show', async ({
    app,
    page,
}) => {
    const { email } = newCredentials();

    await app.start();
    await app.goTo('account');
    await app.byId('account-code-button').click();
    await submitForm(app, { address: email });
    await expect(app.byId('account-code')).toBeVisible();

    const [code] = (await findSent('codes', email)).text.match(/\d{6}/);

    await submitForm(app, {
        code: code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10),
    });
    await expect(app.byId('account-error')).toContainText('The code is wrong');
    await submitForm(app, { code });
    await expect(app.byId('account-signed-in-as')).toHaveText(email);

    await page.evaluate(() =>
        window.farbeam.tools.push.emit({ kind: 'report-confirmed' }),
    );
    await expect(app.byId('passing-message')).toHaveText(
        'Your report was confirmed.',
    );
});
