import { CODE_DIGITS, codeSchema } from '@farbeam/functions/shared/account.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectCodeChannels } from '../../lib/store/community/account-slice.js';
import {
    requestCode,
    signInWithCode,
} from '../../lib/store/community/account-thunks.js';
import { Button } from '../design-system/button.js';
import { Text } from '../design-system/text.js';
import { AccountForm } from './account-form.js';
import { addressField } from './address-field.js';

function AddressStep({ address, onSent }) {
    const { t } = useTranslation('account');
    const dispatch = useDispatch();
    const channels = useSelector(selectCodeChannels);

    return (
        <>
            <Text tone="muted">{t('code.body')}</Text>
            <AccountForm
                action={t('code.send')}
                fields={{
                    address: { ...addressField(t, channels), initial: address },
                }}
                onSubmit={(values) =>
                    dispatch(requestCode(values)).then(onSent)
                }
            />
        </>
    );
}

function CodeStep({ address, challenge, onAskAgain }) {
    const { t } = useTranslation('account');
    const dispatch = useDispatch();

    return (
        <>
            <Text tone="muted">{t('code.sent', { address })}</Text>
            <AccountForm
                action={t('signIn.action')}
                fields={{
                    code: {
                        autoComplete: 'one-time-code',
                        error: t('code.error', { digits: CODE_DIGITS }),
                        inputMode: 'numeric',
                        label: t('code.label'),
                        schema: codeSchema,
                    },
                }}
                onSubmit={({ code }) =>
                    dispatch(signInWithCode({ address, challenge, code }))
                }
            />
            <Button
                label={t('code.again')}
                onPress={onAskAgain}
                testID="account-new-code-button"
                variant="secondary"
            />
        </>
    );
}

export function CodeForm() {
    const [{ address, challenge }, setRequest] = useState({});

    if (!challenge) {
        return <AddressStep address={address} onSent={setRequest} />;
    }

    return (
        <CodeStep
            address={address}
            challenge={challenge}
            onAskAgain={() => setRequest({ address })}
        />
    );
}
