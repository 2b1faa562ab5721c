import { VOTE_COUNTS } from '@farbeam/functions/shared/report.js';
import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../lib/store/community/account-slice.js';
import {
    selectIsOwnReport,
    selectOwnVote,
} from '../../lib/store/community/outbox-slice.js';
import {
    selectCanVote,
    vote,
} from '../../lib/store/community/outbox-thunks.js';
import { Button } from '../design-system/button.js';
import { InlineNote } from '../design-system/field.js';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { SYNC_LOOKS, VOTE_GLYPHS } from './community-looks.js';
import { useOpenAccount } from './use-open-account.js';

const LOOKS = {
    chosen: { surface: 'border-accent bg-accent-soft', tone: 'accent' },
    closed: { surface: 'border-inset bg-inset', tone: 'muted' },
    open: { surface: 'border-outline bg-card', tone: 'ink' },
};

function VoteButton({ hazard, ownVote, value }) {
    const { t } = useTranslation('community');
    const dispatch = useDispatch();
    const canVote = useSelector((state) => selectCanVote(state, hazard.id));
    const isChosen =
        ownVote?.body.value === value && ownVote.syncState !== 'rejected';
    const count = Math.max(
        hazard[VOTE_COUNTS[value]],
        isChosen ? ownVote.countBefore + 1 : 0,
    );
    const { surface, tone } = isChosen
        ? LOOKS.chosen
        : LOOKS[canVote ? 'open' : 'closed'];

    return (
        <Pressable
            className={`min-h-drive flex-1 items-center justify-center rounded-row border px-2 py-1.5 active:opacity-70 ${surface}`}
            disabled={!canVote}
            onPress={() => dispatch(vote(hazard, value))}
            role="button"
            testID={`hazard-${value}-button`}
        >
            <View className="flex-row items-center gap-1.5">
                <Icon
                    glyph={isChosen ? Check : VOTE_GLYPHS[value]}
                    size={18}
                    tone={tone}
                />
                <Text
                    testID={`hazard-${value}-count`}
                    tone={tone}
                    variant="number"
                >
                    {count}
                </Text>
            </View>
            <Text className="text-center" tone={tone} variant="caption">
                {t(`votes.${value}`)}
            </Text>
        </Pressable>
    );
}

/** Confirm and dismiss, with their counts. `onLeave` closes the sheet around it, before it opens Account. */
export function HazardVotes({ hazard, onLeave }) {
    const { t } = useTranslation('community');
    const openAccount = useOpenAccount(onLeave);
    const isSignedIn = useSelector(selectIsSignedIn);
    const isOwnReport = useSelector((state) =>
        selectIsOwnReport(state, hazard.id),
    );
    const ownVote = useSelector((state) => selectOwnVote(state, hazard.id));

    if (hazard.source === 'personal') return null;

    return (
        <View className="gap-2" testID="hazard-votes">
            <View className="flex-row gap-2">
                {Object.keys(VOTE_COUNTS).map((value) => (
                    <VoteButton
                        hazard={hazard}
                        key={value}
                        ownVote={ownVote}
                        value={value}
                    />
                ))}
            </View>
            {ownVote && (
                <InlineNote
                    message={t(
                        ownVote.errorCode
                            ? `errors.${ownVote.errorCode}`
                            : `votes.${ownVote.syncState}`,
                        { context: hazard.source },
                    )}
                    testID="hazard-vote-state"
                    {...SYNC_LOOKS[ownVote.syncState]}
                />
            )}
            {isOwnReport && !ownVote && (
                <InlineNote
                    glyph={UserRound}
                    message={t('votes.own')}
                    testID="hazard-own-report"
                    tone="muted"
                />
            )}
            {!isSignedIn && (
                <Button
                    glyph={LogIn}
                    label={t('votes.signIn')}
                    onPress={openAccount}
                    testID="hazard-sign-in-button"
                />
            )}
        </View>
    );
}
