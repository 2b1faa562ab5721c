import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Segmented } from '../design-system/segmented.js';
import { Text } from '../design-system/text.js';
import { useServices } from '../design-system/use-services.js';
import { AccountForm } from './account-form.js';
import { addressField } from './address-field.js';

const MODES = {
    // Firebase's reset page allows shorter passwords than we do, and those must still sign in.
    signIn: { autoComplete: 'current-password', min: 1 },
    signUp: { autoComplete: 'new-password', min: 8 },
};

export function PasswordForm() {
    const { t } = useTranslation('account');
    const { auth } = useServices();
    const [mode, setMode] = useState('signIn');
    const { autoComplete, min } = MODES[mode];

    return (
        <>
            <Text tone="muted">{t('intro.body')}</Text>
            <Segmented
                label={t('mode')}
                onChange={setMode}
                options={Object.keys(MODES).map((value) => ({
                    label: t(`${value}.action`),
                    value,
                }))}
                testID="account-mode"
                value={mode}
            />
            <AccountForm
                action={t(`${mode}.action`)}
                fields={{
                    email: addressField(t),
                    password: {
                        autoComplete,
                        error: t(`${mode}.passwordError`, { min }),
                        label: t('password'),
                        schema: z.string().min(min),
                        secureTextEntry: true,
                    },
                }}
                onSubmit={auth[mode]}
            />
        </>
    );
}
