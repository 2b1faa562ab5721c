import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSession } from '../../lib/store/community/account-slice.js';
import { Row } from '../design-system/row.js';

export function DrawerAccount({ onPress }) {
    const { t } = useTranslation('account');
    const session = useSelector(selectSession);
    const look = session
        ? {
              detail: session.profile?.displayName,
              glyph: UserRound,
              title: t('common:screens.Account'),
          }
        : { detail: t('drawerHint'), glyph: LogIn, title: t('signIn.action') };

    return <Row onPress={onPress} testID="drawer-account" {...look} />;
}
