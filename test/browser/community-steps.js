// Steps that the account and community tests share. Each test that reports keeps to a country of its own.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export function emulators() {
    return {
        authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
        functionsUrl: process.env.FUNCTIONS_URL,
    };
}

export function newCredentials() {
    return {
        email: `${randomUUID().slice(0, 8)}@example.com`,
        password: randomUUID(),
    };
}

/** Fills in the form on Account, by field name, and sends it. */
export async function submitForm({ byId }, values) {
    for (const [name, value] of Object.entries(values)) {
        await byId(`account-${name}`).fill(value);
    }

    await byId('account-submit-button').click();
}

/** From the Account screen. Gives the new account's credentials. */
export async function signUp(app) {
    const credentials = newCredentials();

    await app.byId('account-mode-signUp').click();
    await submitForm(app, credentials);
    await expect(app.byId('account-name')).toHaveText(/^Driver \d{4}$/);

    return credentials;
}

/** Parks for a minute at a time, until a poll has brought a report. */
export function parkUntilReportArrives({ page }) {
    return expect
        .poll(() =>
            page.evaluate(async () => {
                await window.farbeam.player.wait(60);

                return window.farbeam.store.getState().live.reports.length;
            }),
        )
        .toBeGreaterThan(0);
}
