import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCodeChannels } from '../../lib/store/community/account-slice.js';
import { refreshCodeChannels } from '../../lib/store/community/account-thunks.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { IconTile } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { useRefreshWhenShown } from '../hazards/use-refresh-when-shown.js';
import { CodeForm } from './code-form.js';
import { PasswordForm } from './password-form.js';
import { ResetForm } from './reset-form.js';

const WAYS = {
    code: { Form: CodeForm, glyph: KeyRound, title: 'code.title' },
    password: { Form: PasswordForm, glyph: Megaphone, title: 'intro.title' },
    reset: { Form: ResetForm, glyph: LockKeyhole, title: 'reset.title' },
};

function OtherWays({ onChoose, way }) {
    const { t } = useTranslation('account');
    const canSendCodes = useSelector(selectCodeChannels).length > 0;

    if (way !== 'password') {
        return (
            <Button
                label={t('back')}
                onPress={() => onChoose('password')}
                testID="account-back-button"
                variant="quiet"
            />
        );
    }

    return (
        <View className="gap-2">
            {canSendCodes && (
                <Button
                    glyph={KeyRound}
                    label={t('code.title')}
                    onPress={() => onChoose('code')}
                    testID="account-code-button"
                    variant="secondary"
                />
            )}
            <Button
                label={t('reset.title')}
                onPress={() => onChoose('reset')}
                testID="account-reset-button"
                variant="quiet"
            />
        </View>
    );
}

export function SignInView() {
    const { t } = useTranslation('account');
    const [way, setWay] = useState('password');
    const { Form, glyph, title } = WAYS[way];

    useRefreshWhenShown(refreshCodeChannels);

    return (
        <>
            <Card className="gap-4 p-4" testID="account-sign-in">
                <View className="flex-row items-center gap-3">
                    <IconTile glyph={glyph} />
                    <Text
                        aria-level={2}
                        className="flex-1"
                        role="heading"
                        variant="header"
                    >
                        {t(title)}
                    </Text>
                </View>
                <Form />
            </Card>
            <OtherWays onChoose={setWay} way={way} />
        </>
    );
}
