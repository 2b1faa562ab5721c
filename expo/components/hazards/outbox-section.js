import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOwnItems } from '../../lib/store/community/outbox-slice.js';
import { Badge } from '../design-system/badge.js';
import { Section } from '../design-system/card.js';
import { IconTile } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import { useNow } from '../design-system/use-now.js';
import { SYNC_LOOKS } from './community-looks.js';
import { HAZARD_LOOKS } from './hazard-look.js';
import { useErrorText } from './use-error-text.js';

const LATEST_SHOWN = 10;

function aboutHazard(t, type, deed) {
    return {
        detail: t(`outbox.${deed}`),
        look: HAZARD_LOOKS[type],
        title: t(`hazards:types.${type}`),
    };
}

const DESCRIPTIONS = {
    feedback: (t, { body }) => ({
        detail: body.message,
        look: { glyph: MessageSquare },
        title: t(`feedback.topics.${body.topic}`),
    }),
    report: (t, { body }) => aboutHazard(t, body.type, 'report'),
    vote: (t, { body, hazardType }) => aboutHazard(t, hazardType, body.value),
};

function OutboxRow({ item, nowMs }) {
    const { t } = useTranslation('community');
    const errorText = useErrorText();
    const formats = useFormats();
    const { detail, look, title } = DESCRIPTIONS[item.kind](t, item);

    return (
        <View
            className="flex-row items-start gap-3 px-4 py-3"
            testID={`outbox-${item.kind}`}
        >
            <View className="pt-1">
                <IconTile size={36} {...look} />
            </View>
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
                    <Text className="shrink" variant="strong">
                        {title}
                    </Text>
                    <Badge
                        label={t(`outbox.states.${item.syncState}`)}
                        testID={`outbox-${item.kind}-state`}
                        {...SYNC_LOOKS[item.syncState]}
                    />
                </View>
                <Text numberOfLines={3} tone="muted" variant="detail">
                    {formats.ago(nowMs - item.queuedAt)} · {detail}
                </Text>
                {item.syncState === 'rejected' && (
                    <Text tone="danger" variant="detail">
                        {errorText(item.errorCode)}
                    </Text>
                )}
            </View>
        </View>
    );
}

/** The driver's latest items of these `kinds` and all that still wait, each with its state. */
export function OutboxSection({ emptyText, kinds, label }) {
    const nowMs = useNow();
    const items = useSelector(selectOwnItems)
        .filter((item) => kinds.includes(item.kind))
        .reverse()
        .filter(
            (item, index) =>
                index < LATEST_SHOWN || item.syncState === 'queued',
        );

    if (items.length === 0 && !emptyText) return null;

    return (
        <Section label={label}>
            {items.map((item) => (
                <OutboxRow item={item} key={item.id} nowMs={nowMs} />
            ))}
            {items.length === 0 && (
                <Text className="p-4" tone="muted">
                    {emptyText}
                </Text>
            )}
        </Section>
    );
}
