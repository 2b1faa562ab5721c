import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSession } from '../../lib/store/community/account-slice.js';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { ProfileView } from './profile-view.js';
import { SignInView } from './sign-in-view.js';

export default function AccountScreen() {
    const { t } = useTranslation();
    const session = useSelector(selectSession);

    return (
        <Screen
            label={t('community:rating.label')}
            testID="account-screen"
            title={t('screens.Account')}
        >
            <ScreenScroll key={session?.uid}>
                {session ? <ProfileView session={session} /> : <SignInView />}
            </ScreenScroll>
        </Screen>
    );
}
