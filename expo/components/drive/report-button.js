import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../design-system/button.js';
import { ReportSheet } from './report-sheet.js';

export function ReportButton() {
    const { t } = useTranslation('community');
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <Button
                className="flex-1"
                glyph={Megaphone}
                isLarge
                label={t('report.action')}
                onPress={() => setIsOpen(true)}
                testID="drive-report-button"
            />
            {isOpen && <ReportSheet onClose={() => setIsOpen(false)} />}
        </>
    );
}
