import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { Appearance, Platform } from 'react-native';
import {
    registerCSS,
    setupAllComponents,
} from 'react-native-css-interop/dist/test';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { renderOnPhone } from '../../../../test/phone/render-on-phone.js';
import { Button } from '../button.js';
import { Card } from '../card.js';
import { FONTS, PALETTES } from '../theme.js';

beforeEach(() => {
    const css = execFileSync(
        process.execPath,
        [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
        {
            cwd: join(__dirname, '../../..'),
            env: { ...process.env, NATIVEWIND_OS: Platform.OS },
            stdio: 'pipe',
        },
    );

    setupAllComponents();
    registerCSS(String(css), { inlineRem: 16 });
});

test.each(['light', 'dark'])(
    'classes become native styles with the %s palette',
    async (scheme) => {
        jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(scheme);
        renderOnPhone(
            await startVirtualPhone(),
            <Card className="p-4" testID="card">
                <Button isLarge label="Go" />
            </Card>,
        );

        const { accent, card, line, onFill } = PALETTES[scheme];

        expect(screen.getByTestId('card')).toHaveStyle({
            backgroundColor: card,
            borderColor: line,
            borderRadius: 18,
            padding: 16,
        });
        expect(screen.getByRole('button')).toHaveStyle({
            backgroundColor: accent,
            minHeight: 52,
        });
        expect(screen.getByText('Go')).toHaveStyle({
            color: onFill,
            fontFamily: FONTS.strong,
            fontSize: 15,
            lineHeight: 21,
        });
    },
);
