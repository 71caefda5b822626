import {StyleSheet, View} from 'react-native';
import {useReveal} from '../../hooks/useReveal';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS} from '../../Styles';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export const NOTICE_ICONS = {info: 'information-outline', warning: 'alert-outline', danger: 'alert-circle-outline', success: 'check-circle-outline'};

/**
 * A message in the flow of a screen, with an optional `action` (`{label, onPress}`). It shows nothing without `text`.
 * A new one scrolls into sight if its tone is danger, or with `reveal`.
 */
export const Notice = ({text, title, tone = 'info', icon = NOTICE_ICONS[tone], action, reveal = tone === 'danger', style}) => {
    const {palette, sheet} = useTheme();
    const view = useReveal(reveal && (title || text));

    return text || title ? (
        <View
            ref={view}
            role={tone === 'danger' ? 'alert' : undefined}
            style={[styles.notice, {borderColor: palette[tone], backgroundColor: palette.panel}, style]}
        >
            <View style={styles.message}>
                <Icon name={icon} size={22} tone={tone} />
                <View style={sheet.grow}>
                    {title ? (
                        <Text variant="strong" tone={tone}>
                            {title}
                        </Text>
                    ) : null}
                    {text ? <Text>{text}</Text> : null}
                </View>
            </View>
            {action ? <Button variant="quiet" {...action} /> : null}
        </View>
    ) : null;
};

const styles = StyleSheet.create({
    notice: {padding: 12, gap: 10, borderWidth: 1, borderRadius: RADIUS},
    message: {flexDirection: 'row', gap: 10},
});
