import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { usePalette } from './theme-scope.js';
import { FLOATING_SHADOW } from './theme.js';

const VARIANTS = {
    danger: { surface: 'border-transparent bg-danger-soft', tone: 'danger' },
    primary: { surface: 'border-transparent bg-accent', tone: 'onFill' },
    quiet: { surface: 'border-transparent bg-transparent', tone: 'accent' },
    secondary: { surface: 'border-line bg-card', tone: 'ink' },
};

function ButtonSurface({
    className,
    isBusy = false,
    isDisabled = false,
    variant,
    ...props
}) {
    return (
        <Pressable
            aria-busy={isBusy}
            className={`items-center justify-center rounded-full border active:opacity-70 ${isDisabled ? 'opacity-50' : ''} ${VARIANTS[variant].surface} ${className}`}
            disabled={isDisabled || isBusy}
            role="button"
            {...props}
        />
    );
}

export function Button({
    className = '',
    glyph,
    isLarge = false,
    label,
    variant = 'primary',
    ...props
}) {
    const palette = usePalette();
    const { tone } = VARIANTS[variant];

    return (
        <ButtonSurface
            className={`flex-row gap-2 px-4 py-2 ${isLarge ? 'min-h-drive' : 'min-h-touch'} ${className}`}
            variant={variant}
            {...props}
        >
            {props.isBusy && (
                <ActivityIndicator aria-hidden color={palette[tone]} />
            )}
            {!props.isBusy && glyph && (
                <Icon glyph={glyph} size={18} tone={tone} />
            )}
            <Text className="shrink text-center" tone={tone} variant="strong">
                {label}
            </Text>
        </ButtonSurface>
    );
}

/** Round, with its label for screen readers only. 44 points; 48 over maps and 52 while driving. */
export function IconButton({
    className = '',
    glyph,
    isFloating = false,
    label,
    size = 44,
    variant = 'secondary',
    ...props
}) {
    return (
        <ButtonSurface
            aria-label={label}
            className={className}
            style={{
                height: size,
                width: size,
                ...(isFloating && FLOATING_SHADOW),
            }}
            variant={variant}
            {...props}
        >
            <Icon
                glyph={glyph}
                size={size > 48 ? 24 : 20}
                tone={VARIANTS[variant].tone}
            />
        </ButtonSurface>
    );
}
