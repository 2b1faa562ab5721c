import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
    controlsOf,
    formatPlace,
    hazardFacts,
} from '../../lib/map/hazard-facts.js';
import { deleteObject } from '../../lib/store/objects/objects-thunks.js';
import { Badge } from '../design-system/badge.js';
import { Button } from '../design-system/button.js';
import { useConfirm } from '../design-system/confirm.js';
import { Icon, IconTile } from '../design-system/icon.js';
import { Sheet } from '../design-system/sheet.js';
import { Fact } from '../design-system/stat.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import { useNow } from '../design-system/use-now.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { HazardVotes } from '../hazards/hazard-votes.js';

const SOURCE_GLYPHS = {
    community: Users,
    official: BadgeCheck,
    personal: Star,
};

function Facts({ hazard }) {
    const { t } = useTranslation('map');
    const facts = hazardFacts(hazard, {
        formats: useFormats(),
        nowMs: useNow(),
        t,
    });

    return (
        <View className="flex-row flex-wrap gap-y-3">
            {Object.entries(facts).map(([name, value]) => (
                <Fact
                    className="w-1/2 pr-2"
                    key={name}
                    label={t(`facts.${name}`)}
                    testID={`hazard-${name}`}
                    value={value}
                    variant="strong"
                />
            ))}
            {Boolean(hazard.note) && (
                <Fact
                    className="w-full"
                    label={t('facts.note')}
                    testID="hazard-note"
                    value={hazard.note}
                    variant="body"
                />
            )}
        </View>
    );
}

function SourceStrip({ hazard: { id, source } }) {
    const { t } = useTranslation('map');
    const detail = { official: id, personal: t('object.private') }[source];

    return (
        <View
            className="min-h-touch flex-row items-center gap-3 rounded-row bg-inset px-3 py-2"
            testID="hazard-source"
        >
            <Icon glyph={SOURCE_GLYPHS[source]} tone="muted" />
            <View className="flex-1">
                <Text variant="caption">{t(`sources.${source}`)}</Text>
                {detail && (
                    <Text selectable tone="muted" variant="detail">
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );
}

function OwnerButtons({ id, onDeleted, onEdit }) {
    const { t } = useTranslation('map');
    const confirm = useConfirm();
    const dispatch = useDispatch();

    async function remove() {
        const question = {
            action: t('common:delete'),
            body: t('object.deleteBody'),
            title: t('object.deleteTitle'),
        };

        if (!(await confirm(question))) return;

        dispatch(deleteObject(id));
        onDeleted();
    }

    return (
        <View className="flex-row gap-2">
            <Button
                className="grow"
                glyph={Pencil}
                label={t('object.edit')}
                onPress={onEdit}
                testID="hazard-edit-button"
                variant="secondary"
            />
            <Button
                className="grow"
                glyph={Trash2}
                label={t('common:delete')}
                onPress={remove}
                testID="hazard-delete-button"
                variant="danger"
            />
        </View>
    );
}

export function HazardSheet({ hazard, onClose, onEdit }) {
    const { t } = useTranslation('hazards');
    const controls = controlsOf(hazard);

    return (
        <Sheet
            leading={<IconTile size={44} {...HAZARD_LOOKS[hazard.type]} />}
            onClose={onClose}
            subtitle={formatPlace(hazard)}
            testID="hazard-sheet"
            title={t(`types.${hazard.type}`)}
        >
            {controls.length > 0 && (
                <View
                    className="flex-row flex-wrap gap-2"
                    testID="hazard-controls"
                >
                    {controls.map((control) => (
                        <Badge
                            key={control}
                            label={t(`controls.${control}`)}
                            tone="danger"
                        />
                    ))}
                </View>
            )}
            <Facts hazard={hazard} />
            <SourceStrip hazard={hazard} />
            {hazard.source === 'personal' ? (
                <OwnerButtons
                    id={hazard.id}
                    onDeleted={onClose}
                    onEdit={onEdit}
                />
            ) : (
                <HazardVotes hazard={hazard} onLeave={onClose} />
            )}
        </Sheet>
    );
}
