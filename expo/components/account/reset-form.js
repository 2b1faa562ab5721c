import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { resetPassword } from '../../lib/store/community/account-thunks.js';
import { Banner } from '../design-system/banner.js';
import { Text } from '../design-system/text.js';
import { AccountForm } from './account-form.js';
import { addressField } from './address-field.js';

export function ResetForm() {
    const { t } = useTranslation('account');
    const dispatch = useDispatch();
    const [sentTo, setSentTo] = useState(null);

    async function sendLink({ email }) {
        await dispatch(resetPassword({ email }));
        setSentTo(email);
    }

    if (sentTo) {
        return (
            <Banner
                glyph={MailCheck}
                testID="account-reset-sent"
                title={t('reset.sent', { email: sentTo })}
                tone="accent"
            />
        );
    }

    return (
        <>
            <Text tone="muted">{t('reset.body')}</Text>
            <AccountForm
                action={t('reset.send')}
                fields={{ email: addressField(t) }}
                onSubmit={sendLink}
            />
        </>
    );
}
