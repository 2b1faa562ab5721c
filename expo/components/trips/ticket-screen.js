import { zodResolver } from '@hookform/resolvers/zod';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { ticketTimeSchema, typedDate } from '../../lib/trips/ticket-time.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { TextField } from '../design-system/text-field.js';
import { Text } from '../design-system/text.js';
import { useServices } from '../design-system/use-services.js';
import { TicketResult } from './ticket-result.js';

// Both have the digits and the dot; iOS's numeric pad may have only a comma.
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export default function TicketScreen() {
    const { t } = useTranslation('trips');
    const { clock } = useServices();
    const [time, setTime] = useState(null);
    const { control, handleSubmit } = useForm({
        defaultValues: { date: typedDate(clock.now()), time: '' },
        resolver: zodResolver(ticketTimeSchema),
    });
    const submit = handleSubmit((typed) => {
        Keyboard.dismiss();
        setTime(typed);
    });

    return (
        <Screen
            isPushed
            label={t('common:screens.Trips')}
            testID="ticket-screen"
            title={t('ticket.title')}
        >
            <ScreenScroll>
                <Card className="gap-3 p-4">
                    <Text tone="muted" variant="detail">
                        {t('ticket.intro')}
                    </Text>
                    <View className="flex-row gap-3">
                        {['date', 'time'].map((name) => (
                            <View className="flex-1" key={name}>
                                <TextField
                                    control={control}
                                    error={t(`ticket.${name}.error`)}
                                    keyboardType={KEYPAD}
                                    label={t(`ticket.${name}.label`)}
                                    maxLength={12}
                                    name={name}
                                    onSubmitEditing={submit}
                                    placeholder={t(
                                        `ticket.${name}.placeholder`,
                                    )}
                                    testID={`ticket-${name}-input`}
                                />
                            </View>
                        ))}
                    </View>
                    <Button
                        glyph={Search}
                        label={t('ticket.action')}
                        onPress={submit}
                        testID="ticket-submit-button"
                    />
                </Card>
                {time && <TicketResult key={time.toMs} time={time} />}
            </ScreenScroll>
        </Screen>
    );
}
