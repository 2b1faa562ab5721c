import {
    CONTACT_LENGTH,
    FEEDBACK_TOPICS,
    feedbackSchema,
    MESSAGE_LENGTH,
} from '@farbeam/functions/shared/feedback.js';
import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { sendFeedback } from '../../lib/store/community/outbox-thunks.js';
import { messageShown } from '../../lib/store/status/status-slice.js';
import { Button } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { SelectField } from '../design-system/select-field.js';
import { TextField } from '../design-system/text-field.js';

export function FeedbackForm() {
    const { t } = useTranslation('community');
    const dispatch = useDispatch();
    const { control, handleSubmit, reset } = useForm({
        defaultValues: { contact: '', message: '', topic: FEEDBACK_TOPICS[0] },
        resolver: zodResolver(feedbackSchema),
    });

    function send(feedback) {
        dispatch(sendFeedback(feedback));
        dispatch(messageShown({ key: 'community:feedback.thanks' }));
        reset();
        Keyboard.dismiss();
    }

    return (
        <Section label={t('feedback.label')}>
            <View className="gap-4 p-4">
                <SelectField
                    control={control}
                    label={t('feedback.topic')}
                    name="topic"
                    options={FEEDBACK_TOPICS.map((value) => ({
                        label: t(`feedback.topics.${value}`),
                        value,
                    }))}
                    testID="feedback-topic"
                />
                <TextField
                    control={control}
                    error={t('feedback.messageError', MESSAGE_LENGTH)}
                    label={t('feedback.message')}
                    multiline
                    name="message"
                    testID="feedback-message"
                />
                <TextField
                    autoCapitalize="none"
                    autoCorrect={false}
                    control={control}
                    error={t('feedback.contactError', CONTACT_LENGTH)}
                    inputMode="email"
                    label={t('feedback.contact')}
                    name="contact"
                    placeholder={t('feedback.contactHint')}
                    testID="feedback-contact"
                />
                <Button
                    glyph={Send}
                    label={t('feedback.send')}
                    onPress={handleSubmit(send)}
                    testID="feedback-send-button"
                />
            </View>
        </Section>
    );
}
