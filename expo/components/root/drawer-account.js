import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSession } from '../../lib/store/community/account-slice.js';
import { Row } from '../design-system/row.js';

function describeSession(t, session) {
    if (!session)
        return {
            detail: t('drawer.signedOut'),
            glyph: LogIn,
            title: t('signIn.action'),
        };

    const { profile } = session;

    return {
        detail: profile && t('drawer.points', { count: profile.rating }),
        glyph: UserRound,
        title: profile?.displayName ?? t('common:screens.Account'),
    };
}

export function DrawerAccount({ onPress }) {
    const { t } = useTranslation('account');

    return (
        <Row
            onPress={onPress}
            testID="drawer-account"
            {...describeSession(t, useSelector(selectSession))}
        />
    );
}
