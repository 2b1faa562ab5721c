import { REPORT_TYPES } from '@farbeam/functions/shared/report.js';
import { kebabCase } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectItem } from '../../lib/store/community/outbox-slice.js';
import {
    report,
    selectReportObstacle,
} from '../../lib/store/community/outbox-thunks.js';
import { selectIsMoving } from '../../lib/store/drive/drive-selectors.js';
import { Banner } from '../design-system/banner.js';
import { Button } from '../design-system/button.js';
import { Icon, IconTile } from '../design-system/icon.js';
import { Sheet } from '../design-system/sheet.js';
import { Text } from '../design-system/text.js';
import { SOFT_BACKGROUNDS } from '../design-system/tones.js';
import { SYNC_LOOKS } from '../hazards/community-looks.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { useErrorText } from '../hazards/use-error-text.js';
import { useOpenAccount } from '../hazards/use-open-account.js';

const GLANCE_MS = 3000;

function SheetNotice({ body, children, look, testID, title }) {
    return (
        <View className="gap-4" testID={testID}>
            <View className="flex-row items-center gap-4" role="alert">
                <IconTile size={56} {...look} />
                <View className="flex-1">
                    <Text variant="header">{title}</Text>
                    <Text tone="muted">{body}</Text>
                </View>
            </View>
            {children}
        </View>
    );
}

function SignInPrompt({ onClose }) {
    const { t } = useTranslation('community');

    return (
        <SheetNotice
            body={t('report.signIn.body')}
            look={{ glyph: UserRound }}
            testID="report-sign-in"
            title={t('report.signIn.title')}
        >
            <Button
                isLarge
                label={t('account:signIn.action')}
                onPress={useOpenAccount(onClose)}
                testID="report-sign-in-button"
            />
        </SheetNotice>
    );
}

function ReportOutcome({ itemId, onClose }) {
    const { t } = useTranslation('community');
    const errorText = useErrorText();
    const { errorCode, syncState } = useSelector((state) =>
        selectItem(state, itemId),
    );
    const isMoving = useSelector(selectIsMoving);
    const close = useEffectEvent(onClose);

    // In a moving car the sheet covers the next hazard, and must not need another tap.
    useEffect(() => {
        const timer = isMoving && setTimeout(close, GLANCE_MS);

        return () => clearTimeout(timer);
    }, [isMoving]);

    return (
        <SheetNotice
            body={
                errorCode ? errorText(errorCode) : t(`report.${syncState}.body`)
            }
            look={SYNC_LOOKS[syncState]}
            testID="report-outcome"
            title={t(`report.${syncState}.title`)}
        >
            <Button
                isLarge
                label={t('report.done')}
                onPress={onClose}
                testID="report-done-button"
                variant="secondary"
            />
        </SheetNotice>
    );
}

function ReportTile({ isDisabled, onPress, type }) {
    const { t } = useTranslation('hazards');
    const tone = isDisabled ? 'muted' : HAZARD_LOOKS[type].tone;

    return (
        <Pressable
            className={`min-h-[132px] flex-1 items-center justify-center gap-2 rounded-card px-1 py-3 active:opacity-70 ${SOFT_BACKGROUNDS[tone]}`}
            disabled={isDisabled}
            onPress={onPress}
            role="button"
            testID={`report-${kebabCase(type)}-button`}
        >
            <Icon glyph={HAZARD_LOOKS[type].glyph} size={48} tone={tone} />
            <Text
                className="text-center"
                tone={isDisabled ? 'muted' : 'ink'}
                variant="strong"
            >
                {t(`types.${type}`)}
            </Text>
        </Pressable>
    );
}

function ReportSteps({ onClose }) {
    const dispatch = useDispatch();
    const errorText = useErrorText();
    const obstacle = useSelector(selectReportObstacle);
    const [{ itemId, refusal }, setResult] = useState({});
    const problem = obstacle ?? refusal;

    if (itemId) return <ReportOutcome itemId={itemId} onClose={onClose} />;
    if (obstacle === 'unauthenticated') {
        return <SignInPrompt onClose={onClose} />;
    }

    return (
        <>
            {Boolean(problem) && (
                <Banner
                    glyph={CircleAlert}
                    testID="report-problem"
                    title={errorText(problem)}
                />
            )}
            <View className="flex-row gap-3">
                {REPORT_TYPES.map((type) => (
                    <ReportTile
                        isDisabled={obstacle !== null}
                        key={type}
                        onPress={() => setResult(dispatch(report(type)))}
                        type={type}
                    />
                ))}
            </View>
        </>
    );
}

export function ReportSheet({ onClose }) {
    const { t } = useTranslation('community');

    return (
        <Sheet
            onClose={onClose}
            subtitle={t('report.subtitle')}
            testID="report-sheet"
            title={t('report.action')}
        >
            <ReportSteps onClose={onClose} />
        </Sheet>
    );
}
