import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import {useCopy} from '../../hooks/useCopy';
import {usePlayerPage} from '../../hooks/usePlayerPage';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {useWhyStopped} from '../Codes/useWhyStopped';
import {EmptyState} from '../EmptyState/EmptyState';
import {Screen} from '../Screen/Screen';
import {Text} from '../Text/Text';

const ROOM_FOR_TEXT = 300;

/** A code as large as the screen allows, black on white in both themes so that every camera reads it. With a `link`, the QR code holds that. */
export const CodeScreen = ({route}) => {
    const {eventId, missionId, code, link: givenLink, title, caption, forPlayers = false} = route.params;
    const {t} = useTranslation('codes');
    const {sheet} = useTheme();
    const copy = useCopy();
    const playerPage = usePlayerPage();
    const {width, height} = useWindowDimensions();
    const {lineLimit} = useTextRoom();
    const whyStopped = useWhyStopped(eventId, missionId);
    const [showsAddress, setShowsAddress] = useState(false);
    const isJoinCode = forPlayers && !missionId;
    // In the fragment, which a browser sends to no server and no proxy's log.
    const link = isJoinCode ? `${playerPage}/#join=${code}` : givenLink;
    const shown = showsAddress ? playerPage : code;
    const size = Math.max(200, Math.min(width, height - ROOM_FOR_TEXT));

    if (forPlayers && whyStopped) {
        return (
            <Screen title={title}>
                <EmptyState icon="qrcode-remove" text={whyStopped} />
            </Screen>
        );
    }

    const footer = (
        <View style={sheet.wrapping}>
            <Button grow variant="quiet" icon="content-copy" label={t('common:copy')} onPress={() => copy(link ?? shown)} />
            {forPlayers && !isJoinCode && (
                <Button grow variant="quiet" label={t(showsAddress ? 'showCode' : 'showAddress')} onPress={() => setShowsAddress(!showsAddress)} />
            )}
        </View>
    );

    return (
        <Screen title={title} scroll={false} banner={false} footer={footer}>
            <ScrollView style={styles.paper} contentContainerStyle={styles.content}>
                <View accessible role="img" aria-label={t('qrLabel')}>
                    <QRCode value={link ?? shown} size={size} quietZone={size / 7} color="#000000" backgroundColor="#ffffff" ecl="M" />
                </View>
                <Text selectable variant="title" center limit={lineLimit} style={styles.ink}>
                    {shown}
                </Text>
                <Text center style={styles.ink}>
                    {showsAddress ? t('addressCaption') : (caption ?? t(isJoinCode ? 'joinCaption' : 'playerCaption', {address: playerPage}))}
                </Text>
            </ScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    paper: {backgroundColor: '#ffffff'},
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingBottom: 16},
    ink: {maxWidth: '100%', color: '#000000', paddingHorizontal: 16},
});
