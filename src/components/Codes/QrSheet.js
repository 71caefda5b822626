import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import {useTextRoom} from '../../hooks/useTextRoom';
import {Text} from '../Text/Text';

const SMALLEST = 200;

/** `value` as a QR code, with the `text` to type instead. Black on white in both themes, so that every camera reads it. */
export const QrSheet = ({value, text, caption, size}) => {
    const {t} = useTranslation('codes');
    const {lineLimit} = useTextRoom();
    const side = Math.max(SMALLEST, size);

    return (
        <View style={styles.paper}>
            <View accessible role="img" aria-label={t('qrLabel')}>
                <QRCode value={value} size={side} quietZone={side / 7} color="#000000" backgroundColor="#ffffff" ecl="M" />
            </View>
            <Text selectable variant="title" center limit={lineLimit} style={styles.ink}>
                {text}
            </Text>
            <Text center style={styles.ink}>
                {caption}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    paper: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingBottom: 16, backgroundColor: '#ffffff'},
    ink: {maxWidth: '100%', color: '#000000', paddingHorizontal: 16},
});
