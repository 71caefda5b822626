import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {joinLink} from '../../../rules/playerPage';
import {useCopy} from '../../hooks/useCopy';
import {useFormat} from '../../hooks/useFormat';
import {usePlayerPage} from '../../hooks/usePlayerPage';
import {useTheme} from '../../hooks/useTheme';
import {selectServerUrl} from '../../reducers/selectors';
import {inviteLink} from '../../utils/codeLinks';
import {Button} from '../Button/Button';
import {Chip} from '../Chip/Chip';
import {QrSheet} from '../Codes/QrSheet';
import {useFactionCodes} from '../Codes/useFactionCodes';
import {useWhyStopped} from '../Codes/useWhyStopped';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';

const ROOM_AROUND_CODE = 440;

/** Every faction's join code and general's invite. One shows at a time, so that no camera catches a code that is meant for others. */
export const EventCodesScreen = ({navigation, route}) => {
    const {eventId} = route.params;
    const {t} = useTranslation('events');
    const {sheet} = useTheme();
    const format = useFormat();
    const copy = useCopy();
    const playerPage = usePlayerPage();
    const serverUrl = useSelector(selectServerUrl);
    const {width, height} = useWindowDimensions();
    const whyStopped = useWhyStopped(eventId);
    const {sides, load, reload} = useFactionCodes(eventId);
    const [chosenKey, setChosenKey] = useState(null);

    const entriesOf = ({faction: {id, name, color}, joinCode, invite, generals}) => [
        {
            key: `${id}/players`,
            chip: {label: t('codes.players', {name}), color},
            code: joinCode,
            link: joinLink(playerPage, joinCode),
            caption: t('codes.playersCaption', {name, address: playerPage}),
        },
        {
            key: `${id}/general`,
            chip: {label: t('codes.general', {name}), color},
            code: invite?.code,
            link: invite && inviteLink(serverUrl, invite.code),
            caption: invite
                ? t('codes.generalCaption', {name, time: format.time(invite.expiresAt)})
                : t('codes.ledBy', {name, generals: generals.map(({callsign}) => callsign).join(', ')}),
        },
    ];

    const rows = (sides ?? []).map(entriesOf);
    const shown = rows.flat().find(({key}) => key === chosenKey) ?? rows[0]?.[0];

    if (whyStopped) {
        return (
            <Screen title={t('menu.codes')} eventId={eventId}>
                <EmptyState icon="qrcode-remove" text={whyStopped} />
            </Screen>
        );
    }

    const footer = (
        <View style={sheet.wrapping}>
            {shown?.link && <Button grow variant="quiet" icon="content-copy" label={t('codes.copyLink')} onPress={() => copy(shown.link)} />}
            <Button grow label={t('common:done')} onPress={navigation.goBack} />
        </View>
    );

    return (
        <Screen title={t('menu.codes')} eventId={eventId} footer={footer}>
            <LoadState load={load} ready={Boolean(sides)} onRetry={reload}>
                {!shown && <EmptyState icon="account-group-outline" text={t('members.factionFirst')} />}
                <Section>
                    <View role="radiogroup" aria-label={t('menu.codes')} style={styles.rows}>
                        {rows.map((entries) => (
                            <View key={entries[0].key} style={sheet.inline}>
                                {entries.map(({key, chip}) => (
                                    <View key={key} style={sheet.grow}>
                                        <Chip role="radio" selected={key === shown.key} onPress={() => setChosenKey(key)} {...chip} />
                                    </View>
                                ))}
                            </View>
                        ))}
                    </View>
                    {shown && !shown.link && <Notice tone="success" text={shown.caption} />}
                </Section>
                {shown?.link && <QrSheet value={shown.link} text={shown.code} caption={shown.caption} size={Math.min(width, height - ROOM_AROUND_CODE)} />}
            </LoadState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    rows: {gap: 8},
});
