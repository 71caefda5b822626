import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {historyOf} from '../../../rules/missionList';
import {useFieldNames} from './useFieldNames';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {STATUS_LOOKS} from './StatusChip';
import {Text} from '../Text/Text';

const CHANGE_LOOKS = {
    edited: {icon: 'file-edit-outline', tone: 'secondary'},
    calledOff: {icon: 'cancel', tone: 'danger'},
    reinstated: {icon: 'restore', tone: 'info'},
};

export const MissionHistory = ({mission, event}) => {
    const {t} = useTranslation('missions');
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const namesOf = useFieldNames();
    const entries = historyOf(mission);

    // Only the server takes a mission to "verified".
    const authorOf = ({status, byName}) => (status === 'verified' ? t('history.automatic') : (byName ?? t('common:deletedUser')));

    return (
        <View role="list">
            {entries.map((entry, index) => {
                const {status, kind, fields, at, reason} = entry;
                const {icon, tone} = STATUS_LOOKS[status] ?? CHANGE_LOOKS[kind];

                return (
                    <View key={entries.length - index} role="listitem" accessible style={styles.entry}>
                        <View style={styles.rail}>
                            <Icon name={icon} size={22} tone={tone} />
                            {index < entries.length - 1 && <View style={[styles.line, {backgroundColor: palette.hairline}]} />}
                        </View>
                        <View style={[sheet.grow, styles.texts]}>
                            <Text variant="strong">{status ? t(`common:status.${status}`) : t(`history.${kind}`, {fields: namesOf(fields ?? [])})}</Text>
                            <Text variant="caption">{`${authorOf(entry)} · ${format.time(at, event)}`}</Text>
                            {reason ? <Text>{t('quoted', {text: reason})}</Text> : null}
                        </View>
                    </View>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    entry: {flexDirection: 'row', gap: 12},
    rail: {alignItems: 'center', gap: 2, paddingBottom: 2},
    line: {flex: 1, width: 2},
    texts: {paddingBottom: 14},
});
