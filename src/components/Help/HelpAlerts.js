import {use, useEffect} from 'react';
import {Vibration} from 'react-native';
import {useTranslation} from 'react-i18next';
import {NavigationContainerRefContext} from '@react-navigation/native';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {titleOf} from './helpLooks';
import {useHelpCalls} from './useHelpCalls';
import {useHelpNews} from './useHelpNews';
import {useSiren} from './useSiren';

const REMIND_EVERY_MS = 30000;
const BUZZES_MS = [0, 400, 200, 400];

/** Tells staff of a call on whichever screen they are, also above a dialog, and reminds them until somebody has taken it. */
export const HelpAlerts = () => {
    const {t} = useTranslation('help');
    const {device, clock} = useServices();
    const navigation = use(NavigationContainerRefContext);
    const format = useFormat();
    const toast = useToast();
    const [sounding, sound] = useSiren();
    const isAnyUntaken = useHelpCalls().unclosed.some(({state, isOwn, waitingTo}) => state === 'open' && !isOwn && !waitingTo);

    useHelpNews((kind, call) => {
        const {id: helpCallId, eventId, callsign, takenByName} = call;
        const age = t('ago', {duration: format.duration(clock.serverNow() - Date.parse(call.lastCalledAt))});
        const onPress = () => navigation.navigate('HelpCall', {eventId, helpCallId});

        toast(t(`news.${kind}`, {callsign, takenByName, title: titleOf(t, call), age}), {tone: kind === 'called' ? 'danger' : 'info', onPress});

        if (kind === 'called') {
            Vibration.vibrate(BUZZES_MS);
            sound();
        }
    });

    useEffect(() => {
        const timer = isAnyUntaken ? setInterval(() => Vibration.vibrate(BUZZES_MS), REMIND_EVERY_MS) : null;

        return () => clearInterval(timer);
    }, [isAnyUntaken]);

    return sounding ? <device.Siren /> : null;
};
