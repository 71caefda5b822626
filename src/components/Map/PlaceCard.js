import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Card} from '../Card/Card';
import {IconAction} from '../IconAction/IconAction';
import {Text} from '../Text/Text';
import {WalkTo} from '../WalkTo/WalkTo';

/** The place that the user has typed, until they remove its mark. */
export const PlaceCard = ({place, me, onLocate, onClose}) => {
    const {t} = useTranslation('help');
    const {sheet} = useTheme();

    return (
        <Card role="region" aria-label={t('goTo.marked')} style={styles.card}>
            <View style={sheet.inline}>
                <Text variant="title" style={sheet.grow}>
                    {t('goTo.marked')}
                </Text>
                <IconAction icon="close" label={t('goTo.remove')} onPress={onClose} style={styles.close} />
            </View>
            <WalkTo place={place} me={me} onLocate={onLocate} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {padding: 10, gap: 4},
    close: {margin: -6},
});
