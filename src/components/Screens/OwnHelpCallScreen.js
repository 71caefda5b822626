import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {CallButtons} from '../Help/CallButtons';
import {hasPlace} from '../Help/helpLooks';
import {NoteDialog} from '../Help/NoteDialog';
import {ControlPhone, OwnCallStatus, OwnPlace} from '../Help/OwnCallStatus';
import {useOwnCall} from '../Help/useOwnCall';
import {LocationNotice} from '../LocationNotice/LocationNotice';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

/** The caller's screen: whether the call has arrived, who is coming, and what to say on the radio or the telephone meanwhile. */
export const OwnHelpCallScreen = ({navigation, route}) => {
    const {eventId, withPosition} = route.params;
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const toast = useToast();
    const {status, isStanding, call, unsent, controlPhone, makeCall, addToCall, sendPosition, withdraw} = useOwnCall(eventId);
    const {fix, state: locationState} = useMyLocation({watch: isStanding});
    const [dialog, setDialog] = useState(null);
    const closeDialog = () => setDialog(null);

    // Under trees the first fix can take minutes.
    const owesPosition = Boolean(withPosition && isStanding && fix) && !hasPlace(call);
    const addFix = useEffectEvent(() => addToCall({fix}));

    useEffect(() => {
        if (owesPosition) {
            addFix();
        }
    }, [owesPosition]);

    const callAgain = (fields) => {
        navigation.setParams({withPosition: fields.withPosition});
        makeCall(fields);
    };

    const locate = async () => (await sendPosition()) || toast(t('map:noFix'), {tone: 'warning'});

    const confirmWithdrawal = () => {
        closeDialog();
        withdraw();
    };

    const footer = isStanding && <Button variant="quiet" label={t('own.withdraw')} onPress={() => setDialog('withdraw')} />;

    return (
        <Screen title={t('own.title')} eventId={eventId} footer={footer}>
            <Section>
                {status !== 'none' && <OwnCallStatus status={status} call={call} />}
                {unsent && status !== 'unsent' ? <Notice tone="warning" title={t('own.changeUnsent')} /> : null}
                {unsent?.problem?.kind === 'refused' && <Notice tone="danger" text={unsent.problem.message} />}
                {isStanding && <OwnPlace fix={fix ?? (hasPlace(call) ? call : null)} />}
                {controlPhone ? <ControlPhone number={controlPhone} /> : null}
                {isStanding && (
                    <>
                        {!fix && locationState !== 'off' && <LocationNotice state={locationState} />}
                        {call.note ? <Text>{call.note}</Text> : null}
                        {!hasPlace(call) && <Text tone="secondary">{t('own.positionNotSent')}</Text>}
                        <View style={sheet.wrapping}>
                            <Button grow variant="quiet" icon="pencil-outline" label={t('own.addNote')} onPress={() => setDialog('note')} />
                            <Button grow variant="quiet" icon="crosshairs-gps" label={t('own.sendPosition')} onPress={locate} />
                        </View>
                    </>
                )}
            </Section>
            {!isStanding && <CallButtons onCall={callAgain} />}
            {dialog === 'note' && <NoteDialog note={call.note} onSend={addToCall} onClose={closeDialog} />}
            {dialog === 'withdraw' && (
                <Confirm
                    danger
                    title={t('own.withdrawAsk')}
                    text={t('own.withdrawText')}
                    confirmLabel={t('own.withdrawConfirm')}
                    cancelLabel={t('own.keep')}
                    onConfirm={confirmWithdrawal}
                    onCancel={closeDialog}
                />
            )}
        </Screen>
    );
};
