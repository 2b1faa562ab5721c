import {
    NAME_LENGTH,
    renameSchema,
} from '@farbeam/functions/shared/account.js';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { rename } from '../../lib/store/community/account-thunks.js';
import { IconButton } from '../design-system/button.js';
import { Card, Divider } from '../design-system/card.js';
import { IconTile } from '../design-system/icon.js';
import { Fact } from '../design-system/stat.js';
import { Text } from '../design-system/text.js';
import { AccountForm } from './account-form.js';

export function NameCard({ session: { address, profile } }) {
    const { t } = useTranslation('account');
    const dispatch = useDispatch();
    const [isRenaming, setIsRenaming] = useState(false);

    async function save(values) {
        await dispatch(rename(values));
        setIsRenaming(false);
    }

    return (
        <Card className="gap-3 p-4">
            <View className="flex-row items-center gap-3">
                <IconTile glyph={UserRound} size={48} />
                <Text className="flex-1" testID="account-name" variant="header">
                    {profile?.displayName ?? t('signedIn')}
                </Text>
                <IconButton
                    glyph={isRenaming ? X : Pencil}
                    label={t(isRenaming ? 'common:cancel' : 'name.change')}
                    onPress={() => setIsRenaming(!isRenaming)}
                    testID="account-rename-button"
                />
            </View>
            {isRenaming && (
                <AccountForm
                    action={t('common:save')}
                    fields={{
                        displayName: {
                            autoCapitalize: 'words',
                            error: t('name.error', NAME_LENGTH),
                            initial: profile?.displayName,
                            label: t('name.label'),
                            schema: renameSchema.shape.displayName,
                        },
                    }}
                    onSubmit={save}
                />
            )}
            <Divider />
            <Fact
                label={t('signedInAs')}
                testID="account-signed-in-as"
                value={address}
                variant="body"
            />
        </Card>
    );
}
