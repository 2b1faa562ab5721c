import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { Button } from './button.js';
import { Card } from './card.js';
import { Text } from './text.js';
import { ThemeScope } from './theme-scope.js';

const ConfirmContext = createContext(null);

/** Gives `confirm({title, body, action})`, which settles to whether the driver chose the destructive action. */
export function useConfirm() {
    return useContext(ConfirmContext);
}

function ConfirmDialog({ action, body, onAnswer, title }) {
    const { t } = useTranslation();

    return (
        <Modal
            aria-label={title}
            onRequestClose={() => onAnswer(false)}
            supportedOrientations={['portrait', 'landscape']}
            transparent
        >
            <ThemeScope>
                <ScrollView
                    className="bg-scrim"
                    contentContainerClassName="grow items-center justify-center p-6"
                >
                    <Card
                        className="w-full max-w-sm gap-2 p-5"
                        testID="confirm-dialog"
                    >
                        <Text role="heading" variant="title">
                            {title}
                        </Text>
                        <Text tone="muted">{body}</Text>
                        <View className="mt-3 gap-2">
                            <Button
                                label={action}
                                onPress={() => onAnswer(true)}
                                testID="confirm-yes-button"
                                variant="danger"
                            />
                            <Button
                                label={t('cancel')}
                                onPress={() => onAnswer(false)}
                                testID="confirm-cancel-button"
                                variant="secondary"
                            />
                        </View>
                    </Card>
                </ScrollView>
            </ThemeScope>
        </Modal>
    );
}

export function ConfirmProvider({ children }) {
    const [question, setQuestion] = useState(null);
    const confirm = useCallback((words) => {
        // While a field has the keyboard, the dialog's first tap would only put it away.
        Keyboard.dismiss();

        return new Promise((resolve) => setQuestion({ resolve, words }));
    }, []);

    function answer(isConfirmed) {
        setQuestion(null);
        question.resolve(isConfirmed);
    }

    return (
        <ConfirmContext value={confirm}>
            {children}
            {question && (
                <ConfirmDialog {...question.words} onAnswer={answer} />
            )}
        </ConfirmContext>
    );
}
