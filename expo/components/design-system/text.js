import { Text as NativeText } from 'react-native';
import { TEXT_COLORS } from './tones.js';

const VARIANTS = {
    body: 'font-body text-body',
    caption: 'font-strong text-detail',
    detail: 'font-body text-detail',
    figure: 'font-number text-title',
    header: 'font-strong text-header',
    headline: 'font-heavy text-headline',
    label: 'font-heavy text-label uppercase tracking-[0.8px]',
    number: 'font-number text-body',
    reading: 'font-number text-reading',
    strong: 'font-strong text-body',
    title: 'font-heavy text-title',
};

export function Text({
    className = '',
    tone = 'ink',
    variant = 'body',
    ...props
}) {
    return (
        <NativeText
            className={`${VARIANTS[variant]} ${TEXT_COLORS[tone]} ${className}`}
            maxFontSizeMultiplier={1.6}
            {...props}
        />
    );
}
