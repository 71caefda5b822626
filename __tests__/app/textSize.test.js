import {PixelRatio, Platform, StyleSheet} from 'react-native';
import {render} from '@testing-library/react-native';
import {Text} from '../../src/components/Text/Text.js';
import {ThemeContext} from '../../src/contexts/ThemeContext.js';
import {THEMES} from '../../src/Styles.js';

afterEach(() => jest.restoreAllMocks());

test('on Android, text that has reached its limit gets no line height, which would grow on', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.8);

    const screen = render(
        <ThemeContext value={THEMES.light}>
            <Text>Briefing</Text>
            <Text limit={1.4}>Accept</Text>
        </ThemeContext>,
    );
    const sizing = (text) => {
        const {maxFontSizeMultiplier, style} = screen.getByText(text).props;

        return [maxFontSizeMultiplier, StyleSheet.flatten(style).lineHeight];
    };

    expect(sizing('Briefing')).toEqual([2, expect.any(Number)]);
    expect(sizing('Accept')).toEqual([1.4, undefined]);
});
