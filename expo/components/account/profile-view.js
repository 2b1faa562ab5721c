import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
    deleteAccount,
    refreshProfile,
} from '../../lib/store/community/account-thunks.js';
import { selectIsOnline } from '../../lib/store/device/device-slice.js';
import { Banner } from '../design-system/banner.js';
import { useConfirm } from '../design-system/confirm.js';
import { StatTile } from '../design-system/stat.js';
import { useFormats } from '../design-system/use-formats.js';
import { useServices } from '../design-system/use-services.js';
import { OutboxSection } from '../hazards/outbox-section.js';
import { useRefreshWhenShown } from '../hazards/use-refresh-when-shown.js';
import { CallButton, useCall } from './call-button.js';
import { NameCard } from './name-card.js';

function WaysOut() {
    const { t } = useTranslation('account');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const { auth } = useServices();
    const signingOut = useCall();
    const deleting = useCall();

    async function askToDelete() {
        if (
            await confirm({
                action: t('deletion.action'),
                body: t('deletion.body'),
                title: t('deletion.title'),
            })
        ) {
            await deleting.run(() => dispatch(deleteAccount()));
        }
    }

    return (
        <View className="mt-auto gap-2">
            <CallButton
                call={signingOut}
                glyph={LogOut}
                label={t('signOut')}
                onPress={() => signingOut.run(auth.signOut)}
                testID="account-sign-out-button"
                variant="secondary"
            />
            <CallButton
                call={deleting}
                glyph={Trash}
                label={t('deletion.action')}
                onPress={askToDelete}
                testID="account-delete-button"
                variant="danger"
            />
        </View>
    );
}

export function ProfileView({ session }) {
    const { t } = useTranslation('account');
    const formats = useFormats();
    const isOnline = useSelector(selectIsOnline);
    const figureOf = (field) =>
        session.profile ? formats.number(session.profile[field]) : '–';

    useRefreshWhenShown(refreshProfile);

    return (
        <>
            {!isOnline && (
                <Banner glyph={WifiOff} title={t('offline')} tone="muted" />
            )}
            <NameCard session={session} />
            <View className="flex-row gap-3">
                <StatTile
                    label={t('reports')}
                    testID="account-reports"
                    value={figureOf('reportsAccepted')}
                />
                <StatTile
                    label={t('rating')}
                    testID="account-rating"
                    value={figureOf('rating')}
                />
            </View>
            <OutboxSection
                emptyText={t('activity.empty')}
                kinds={['report', 'vote']}
                label={t('activity.label')}
            />
            <WaysOut />
        </>
    );
}
