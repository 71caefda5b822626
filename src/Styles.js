import {StyleSheet} from 'react-native';
import {moderateScale} from 'react-native-size-matters';

export const TOUCH = 48;
export const RADIUS = 10;
export const COLUMN_WIDTH = 720;

/** How far the system's text size may enlarge text. What stays on screen while the page scrolls grows less, to leave the page its room. */
export const TEXT_LIMITS = {page: 2, pinned: 1.4};

// That of the largest phones. A tablet or a laptop should show more, and not the same in larger type.
const MOST_GROWTH = 1.06;

/** Grows a size a little on large phones. It never shrinks, so the minimum sizes hold on small ones. */
export const sized = (dp) => Math.max(dp, Math.round(Math.min(moderateScale(dp, 0.25), dp * MOST_GROWTH)));

// The same by day and night, so that it is known at a glance.
const ALARM = {alarm: '#931815', onAlarm: '#fdf6e3'};

const PALETTES = {
    light: {
        page: '#fdf6e3',
        panel: '#eee8d5',
        text: '#002b36',
        secondary: '#3a4f56',
        accent: '#7d2e08',
        danger: '#931815',
        success: '#3f4d00',
        warning: '#5c4400',
        info: '#0f4c78',
        outline: '#586e75',
        hairline: '#b9b69f',
        fill: '#d8c777',
        onFill: '#002b36',
        ...ALARM,
    },
    dark: {
        page: '#05232b',
        panel: '#002b36',
        text: '#eee8d5',
        secondary: '#b0bcbc',
        accent: '#7cc0f0',
        danger: '#ffa39e',
        success: '#b5c94a',
        warning: '#e6b83c',
        info: '#5fd0c6',
        outline: '#839496',
        hairline: '#35555f',
        fill: '#31505a',
        onFill: '#fdf6e3',
        ...ALARM,
    },
};

const buildTheme = (name) => {
    const palette = PALETTES[name];

    const sheet = StyleSheet.create({
        page: {flex: 1, backgroundColor: palette.page},
        grow: {flex: 1},
        column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
        padded: {padding: 16, gap: 12},
        inline: {flexDirection: 'row', alignItems: 'center', gap: 8},
        wrapping: {flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8},
        chosen: {boxShadow: `inset 0 0 0 3px ${palette.accent}`},
        pressed: {opacity: 0.55},
        disabled: {opacity: 0.45},
        field: {
            minHeight: TOUCH,
            paddingHorizontal: 12,
            borderWidth: 1,
            borderColor: palette.outline,
            borderRadius: RADIUS,
            backgroundColor: palette.panel,
            color: palette.text,
            fontSize: sized(16),
        },
    });

    const type = StyleSheet.create({
        body: {fontSize: sized(16), lineHeight: sized(22)},
        strong: {fontSize: sized(16), lineHeight: sized(22), fontWeight: 'bold'},
        title: {fontSize: sized(20), lineHeight: sized(26), fontWeight: 'bold'},
        caption: {fontSize: sized(14), lineHeight: sized(19)},
        label: {fontSize: sized(16), lineHeight: sized(21), fontWeight: 'bold', fontVariant: ['small-caps'], letterSpacing: 0.4},
    });

    return {name, dark: name === 'dark', palette, sheet, type};
};

export const THEMES = {light: buildTheme('light'), dark: buildTheme('dark')};
