import {StyleSheet, TextInput, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../hooks/useTheme';
import {TEXT_LIMITS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {IconAction} from '../IconAction/IconAction';

export const SearchField = ({label, value, onChange, style, ...rest}) => {
    const {t} = useTranslation();
    const {sheet, palette, name} = useTheme();

    return (
        <View style={[styles.frame, style]}>
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={palette.secondary}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxFontSizeMultiplier={TEXT_LIMITS.pinned}
                keyboardAppearance={name}
                style={[sheet.field, styles.input]}
                {...rest}
            />
            <View style={styles.lens}>
                <Icon name="magnify" tone="secondary" />
            </View>
            {value ? <IconAction icon="close" label={t('clear')} onPress={() => onChange('')} style={styles.clear} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {justifyContent: 'center'},
    input: {paddingLeft: 42, paddingRight: TOUCH},
    lens: {position: 'absolute', left: 12, top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none'},
    clear: {position: 'absolute', right: 0},
});
