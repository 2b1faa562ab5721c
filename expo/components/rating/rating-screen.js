import { RATING_PERIODS } from '@farbeam/functions/shared/account.js';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../lib/store/community/account-slice.js';
import {
    loadLeaderboard,
    selectLeaderboard,
} from '../../lib/store/community/leaderboard-slice.js';
import { Banner } from '../design-system/banner.js';
import { Button } from '../design-system/button.js';
import { EmptyState, LoadingState } from '../design-system/empty-state.js';
import { Screen, ScreenList } from '../design-system/screen.js';
import { Segmented } from '../design-system/segmented.js';
import { StatTile } from '../design-system/stat.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import { useErrorText } from '../hazards/use-error-text.js';
import { useRefreshWhenShown } from '../hazards/use-refresh-when-shown.js';
import { RatingRow } from './rating-row.js';

/** The leading rows, and the driver's own after them if it is further down. */
function rowsOf({ own, rows }) {
    return own && !rows.some((row) => row.isOwn) ? [...rows, own] : rows;
}

function OwnStanding({ own }) {
    const { t } = useTranslation('community');
    const formats = useFormats();
    const navigation = useNavigation();

    if (!useSelector(selectIsSignedIn)) {
        return (
            <Banner
                actionLabel={t('account:signIn.action')}
                glyph={LogIn}
                onAction={() => navigation.navigate('Account')}
                testID="rating-sign-in"
                title={t('rating.signIn')}
                tone="accent"
            />
        );
    }

    return (
        <View className="flex-row gap-3">
            <StatTile
                label={t('rating.place')}
                testID="rating-own-place"
                value={own ? formats.number(own.rank) : '–'}
            />
            <StatTile
                label={t('rating.points')}
                testID="rating-own-points"
                value={formats.number(own?.rating ?? 0)}
            />
        </View>
    );
}

function NoRows({ board, error, onRetry }) {
    const { t } = useTranslation('community');

    if (board) {
        return (
            <EmptyState
                body={t('rating.empty.body')}
                glyph={Trophy}
                testID="rating-empty"
                title={t('rating.empty.title')}
            />
        );
    }
    if (!error) return <LoadingState />;

    return (
        <EmptyState
            body={error}
            glyph={CloudOff}
            testID="rating-failed"
            title={t('rating.failed')}
            tone="muted"
        >
            <Button
                label={t('common:retry')}
                onPress={onRetry}
                testID="rating-retry-button"
            />
        </EmptyState>
    );
}

export default function RatingScreen() {
    const { t } = useTranslation('community');
    const dispatch = useDispatch();
    const errorText = useErrorText();
    const [period, setPeriod] = useState(RATING_PERIODS[0]);
    const { board, errorCode } = useSelector((state) =>
        selectLeaderboard(state, period),
    );
    const error = errorCode && errorText(errorCode);
    const retry = () => dispatch(loadLeaderboard(period));

    useRefreshWhenShown(loadLeaderboard, period);

    return (
        <Screen
            label={t('rating.label')}
            testID="rating-screen"
            title={t('common:screens.Rating')}
        >
            <ScreenList
                data={board ? rowsOf(board) : []}
                empty={<NoRows board={board} error={error} onRetry={retry} />}
                header={
                    <>
                        <Segmented
                            label={t('rating.period')}
                            onChange={setPeriod}
                            options={RATING_PERIODS.map((value) => ({
                                label: t(`rating.periods.${value}`),
                                value,
                            }))}
                            testID="rating-period"
                            value={period}
                        />
                        {board && error && (
                            <Banner
                                actionLabel={t('common:retry')}
                                glyph={CloudOff}
                                onAction={retry}
                                testID="rating-stale"
                                title={error}
                            />
                        )}
                        {board && <OwnStanding own={board.own} />}
                        <Text className="px-1" tone="muted" variant="detail">
                            {t('rating.rules')}
                        </Text>
                    </>
                }
                renderRow={(row) => <RatingRow row={row} />}
            />
        </Screen>
    );
}
