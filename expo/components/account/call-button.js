import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../design-system/button.js';
import { InlineNote } from '../design-system/field.js';
import { useErrorText } from '../hazards/use-error-text.js';

const SLOW_AFTER_MS = 6000;

function SlowNote() {
    const { t } = useTranslation('account');
    const [isSlow, setIsSlow] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);

        return () => clearTimeout(timer);
    }, []);

    return (
        isSlow && (
            <InlineNote
                glyph={Hourglass}
                message={t('slow')}
                testID="account-slow"
                tone="warning"
            />
        )
    );
}

/** Follows work that needs the network. Gives `{errorCode, isBusy, run}`, where `run(work)` starts it. */
export function useCall() {
    const [state, setState] = useState({ errorCode: null, isBusy: false });

    async function run(work) {
        if (state.isBusy) return;

        try {
            setState({ errorCode: null, isBusy: true });
            await work();
            setState({ errorCode: null, isBusy: false });
        } catch (error) {
            setState({ errorCode: error.code ?? 'server', isBusy: false });
        }
    }

    return { ...state, run };
}

/** The button of a `useCall`, under the news that it is slow or has failed. */
export function CallButton({ call: { errorCode, isBusy }, ...props }) {
    const errorText = useErrorText();

    return (
        <View className="gap-3">
            {errorCode !== null && (
                <InlineNote
                    message={errorText(errorCode)}
                    testID="account-error"
                />
            )}
            {isBusy && <SlowNote />}
            <Button isBusy={isBusy} {...props} />
        </View>
    );
}
