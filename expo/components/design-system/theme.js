// The one source of colours, type and corners. Tailwind's classes are generated from it.
export const PALETTES = {
    light: {
        page: '#F2F5F7',
        card: '#FFFFFF',
        inset: '#E9EEF1',
        line: '#DDE4E9',
        outline: '#7C8B96',
        ink: '#0F1A20',
        muted: '#4F5F6A',
        accent: '#006E78',
        accentSoft: '#DCF2F3',
        danger: '#C0212F',
        dangerSoft: '#FDE7E8',
        info: '#1D55C9',
        infoSoft: '#E4ECFE',
        warning: '#8F5300',
        warningSoft: '#FFF0D1',
        onFill: '#FFFFFF',
        scrim: 'rgba(7, 15, 19, 0.55)',
    },
    dark: {
        page: '#0A1014',
        card: '#141D23',
        inset: '#1E2A32',
        line: '#27343D',
        outline: '#6B7C88',
        ink: '#EEF4F7',
        muted: '#9FB0BB',
        accent: '#4FD6DF',
        accentSoft: '#10353A',
        danger: '#FF7B82',
        dangerSoft: '#3B1B20',
        info: '#86B0FF',
        infoSoft: '#182945',
        warning: '#FFC15A',
        warningSoft: '#372A11',
        onFill: '#06171A',
        scrim: 'rgba(0, 0, 0, 0.65)',
    },
};

/** The same in both themes: a road sign, the windshield display and anything drawn over video. */
export const FIXED_COLORS = {
    black: '#000000',
    hudAlert: '#FF5A4E',
    hudHazard: '#FFD84A',
    hudSpeed: '#8DFCFF',
    signRing: '#D81E2C',
    white: '#FFFFFF',
};

export const FONTS = {
    body: 'Onest_400Regular',
    heavy: 'Onest_700Bold',
    number: 'JetBrainsMono_600SemiBold',
    digits: 'ChivoMono_700Bold',
    strong: 'Onest_600SemiBold',
};

/** Size and line height. */
export const TYPE_SCALE = {
    body: [15, 21],
    detail: [13, 18],
    header: [18, 24],
    headline: [32, 38],
    label: [11, 15],
    reading: [26, 32],
    title: [21, 27],
};

export const RADII = { card: 18, input: 10, row: 14, sheet: 22 };

export const FLOATING_SHADOW = {
    boxShadow: '0 4px 16px rgba(7, 15, 19, 0.16)',
};
