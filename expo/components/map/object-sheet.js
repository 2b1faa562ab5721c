import {
    HAZARD_TYPES,
    MAX_LIMIT_KMH,
} from '@farbeam/functions/shared/hazard.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatPlace } from '../../lib/map/hazard-facts.js';
import {
    MAX_NOTE_LENGTH,
    MIN_LIMIT_KMH,
    objectFormSchema,
    toFormValues,
} from '../../lib/map/object-form.js';
import { saveObject } from '../../lib/store/objects/objects-thunks.js';
import { selectSettings } from '../../lib/store/settings/settings-slice.js';
import { Button } from '../design-system/button.js';
import { useConfirm } from '../design-system/confirm.js';
import { InlineNote } from '../design-system/field.js';
import { IconTile } from '../design-system/icon.js';
import { SelectField } from '../design-system/select-field.js';
import { Sheet } from '../design-system/sheet.js';
import { TextField } from '../design-system/text-field.js';
import { useServices } from '../design-system/use-services.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { DirectionField, LanesField } from './object-fields.js';

/** `draft` is a saved object to edit, or only the place of a new one. */
export function ObjectSheet({ draft, onClose }) {
    const { t } = useTranslation('map');
    const confirm = useConfirm();
    const dispatch = useDispatch();
    const { enabledTypes } = useSelector(selectSettings);
    const {
        control,
        formState: { isDirty },
        handleSubmit,
    } = useForm({
        defaultValues: toFormValues(draft),
        resolver: zodResolver(objectFormSchema),
    });
    const type = useWatch({ control, name: 'type' });
    const { randomId } = useServices();
    // Chosen up front, so that a double tap on Save makes one object.
    const [id] = useState(() => draft.id ?? randomId());

    function save(fields) {
        dispatch(saveObject({ ...draft, ...fields, id }));
        onClose();
    }

    async function cancel() {
        const question = {
            action: t('object.discard'),
            body: t('object.discardBody'),
            title: t('object.discardTitle'),
        };

        if (!isDirty || (await confirm(question))) onClose();
    }

    return (
        <Sheet
            isForm
            leading={<IconTile size={44} {...HAZARD_LOOKS[type]} />}
            onClose={cancel}
            subtitle={formatPlace(draft)}
            testID="object-sheet"
            title={t(draft.id ? 'object.editTitle' : 'object.addTitle')}
        >
            <SelectField
                control={control}
                label={t('object.type')}
                name="type"
                options={HAZARD_TYPES.map((value) => ({
                    label: t(`hazards:types.${value}`),
                    value,
                }))}
                testID="object-type"
            />
            {!enabledTypes.includes(type) && (
                <InlineNote
                    message={t('object.typeIsOff')}
                    testID="object-type-off"
                    tone="warning"
                />
            )}
            <TextField
                control={control}
                error={t('object.limitError', {
                    max: MAX_LIMIT_KMH,
                    min: MIN_LIMIT_KMH,
                })}
                inputMode="numeric"
                label={t('object.limit')}
                name="speedLimit"
                placeholder={t('object.optional')}
                testID="object-limit"
            />
            <DirectionField control={control} />
            <LanesField control={control} />
            <TextField
                control={control}
                error={t('object.noteError', { max: MAX_NOTE_LENGTH })}
                label={t('facts.note')}
                name="note"
                placeholder={t('object.optional')}
                testID="object-note"
            />
            <View className="flex-row gap-2">
                <Button
                    className="flex-1"
                    label={t('common:cancel')}
                    onPress={cancel}
                    testID="object-cancel-button"
                    variant="secondary"
                />
                <Button
                    className="flex-1"
                    label={t('common:save')}
                    onPress={handleSubmit(save)}
                    testID="object-save-button"
                />
            </View>
        </Sheet>
    );
}
