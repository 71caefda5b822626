import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {joinLink} from '../../../rules/playerPage';
import {useCopy} from '../../hooks/useCopy';
import {usePlayerPage} from '../../hooks/usePlayerPage';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {QrSheet} from '../Codes/QrSheet';
import {useWhyStopped} from '../Codes/useWhyStopped';
import {EmptyState} from '../EmptyState/EmptyState';
import {Screen} from '../Screen/Screen';

const ROOM_FOR_TEXT = 300;

/** A code as large as the screen allows. With a `link`, the QR code holds that. */
export const CodeScreen = ({route}) => {
    const {eventId, missionId, code, link: givenLink, title, caption, forPlayers = false} = route.params;
    const {t} = useTranslation('codes');
    const {sheet} = useTheme();
    const copy = useCopy();
    const playerPage = usePlayerPage();
    const {width, height} = useWindowDimensions();
    const whyStopped = useWhyStopped(eventId, missionId);
    const [showsAddress, setShowsAddress] = useState(false);
    const isJoinCode = forPlayers && !missionId;
    const link = isJoinCode ? joinLink(playerPage, code) : givenLink;
    const shown = showsAddress ? playerPage : code;
    const words = showsAddress ? t('addressCaption') : (caption ?? t(isJoinCode ? 'joinCaption' : 'playerCaption', {address: playerPage}));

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
            <ScrollView contentContainerStyle={styles.content}>
                <QrSheet value={link ?? shown} text={shown} caption={words} size={Math.min(width, height - ROOM_FOR_TEXT)} />
            </ScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: {flexGrow: 1},
});
