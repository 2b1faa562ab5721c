import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { removePack, updatePack } from '../../lib/store/packs/packs-thunks.js';
import { Button, IconButton } from '../design-system/button.js';
import { useConfirm } from '../design-system/confirm.js';

export function PackActions({ name, pack, testID }) {
    const { t } = useTranslation('database');
    const confirm = useConfirm();
    const dispatch = useDispatch();
    const { country, downloadedAt, state } = pack;

    async function askToRemove() {
        const isConfirmed = await confirm({
            action: t('remove.action'),
            body: t('remove.body'),
            title: t('remove.title', { country: name }),
        });

        if (isConfirmed) dispatch(removePack(country));
    }

    return (
        <View className="flex-row items-center gap-2">
            <Button
                aria-label={`${t('update')}: ${name}`}
                className="flex-1"
                isBusy={state === 'downloading'}
                label={t('update')}
                onPress={() => dispatch(updatePack(country))}
                testID={`${testID}-update-button`}
                variant={
                    ['failed', 'stale'].includes(state)
                        ? 'primary'
                        : 'secondary'
                }
            />
            {downloadedAt !== null && (
                <IconButton
                    glyph={Trash}
                    label={`${t('remove.action')}: ${name}`}
                    onPress={askToRemove}
                    testID={`${testID}-remove-button`}
                />
            )}
        </View>
    );
}
