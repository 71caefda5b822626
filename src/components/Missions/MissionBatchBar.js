import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {needsNoCheck} from '../../../rules/workflow';
import {useTheme} from '../../hooks/useTheme';
import {TOUCH} from '../../Styles';
import {BatchSummary} from './BatchSummary';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {IconAction} from '../IconAction/IconAction';
import {ReasonDialog} from './ReasonDialog';
import {Text} from '../Text/Text';

// Starting verification is asked about only where it awards points at once.
const missionsToConfirm = ({action, missions}) => (action === 'inVerification' ? missions.filter(needsNoCheck) : missions);

/** The footer while missions are being selected. `batch` comes from useMissionBatch, and `hint` shows while nothing is selected. */
export const MissionBatchBar = ({batch, factionsById, hint}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const [asked, setAsked] = useState(null);
    const [unsentReason, setUnsentReason] = useState('');

    const choose = (option) => (missionsToConfirm(option).length > 0 ? setAsked(option) : batch.send(option));

    const confirm = (reason) => {
        setAsked(null);
        batch.send({...asked, reason});

        // The batch reports its own refusals.
        return {state: 'waiting'};
    };

    const cancel = (reason = unsentReason) => {
        setUnsentReason(reason);
        setAsked(null);
    };

    const question = asked && {
        title: t(`batch.${asked.action}.question`, {count: asked.missions.length}),
        text: t(`batch.${asked.action}.effect`),
        confirmLabel: t(`step.${asked.action}`),
        children: <BatchSummary action={asked.action} missions={missionsToConfirm(asked)} factionsById={factionsById} />,
    };

    return (
        <>
            <View style={sheet.inline}>
                <IconAction icon="close" label={t('batch.stop')} onPress={batch.stop} />
                <Text variant="strong" style={sheet.grow}>
                    {t('batch.selected', {count: batch.count})}
                </Text>
                <Button variant="link" label={t(batch.allSelected ? 'batch.none' : 'batch.all')} onPress={batch.toggleAll} />
            </View>
            <View style={[sheet.wrapping, styles.options]}>
                {batch.options.length === 0 && (
                    <Text variant="caption" center style={sheet.grow}>
                        {hint}
                    </Text>
                )}
                {batch.options.map((option) => (
                    <Button
                        key={option.action}
                        grow
                        variant={option.action === 'callOff' ? 'danger' : 'primary'}
                        label={t(`batch.${option.action}.button`, {count: option.missions.length})}
                        onPress={() => choose(option)}
                    />
                ))}
            </View>
            {asked?.action === 'callOff' && <ReasonDialog {...question} initial={unsentReason} send={confirm} onDone={() => cancel('')} onCancel={cancel} />}
            {asked && asked.action !== 'callOff' && <Confirm {...question} onConfirm={() => confirm()} onCancel={() => cancel()} />}
        </>
    );
};

const styles = StyleSheet.create({
    options: {minHeight: TOUCH},
});
