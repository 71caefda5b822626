import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {useMoveHelpCall} from './useHelpCalls';

/** Take, hand back and close, as far as each is possible. */
export const HelpCallActions = ({call, userId}) => {
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const move = useMoveHelpCall();
    const [asking, setAsking] = useState(false);
    const state = call.waitingTo ?? call.state;
    const isMine = call.waitingTo ? call.waitingTo === 'taken' : call.takenByUserId === userId;

    const close = () => {
        setAsking(false);
        move(call, 'closed');
    };

    return state === 'closed' ? null : (
        <View style={sheet.wrapping}>
            {state === 'taken' && isMine && <Button grow variant="quiet" label={t('handle.handBack')} onPress={() => move(call, 'open')} />}
            <Button grow variant={isMine ? 'primary' : 'quiet'} icon="check" label={t('handle.close')} onPress={() => setAsking(true)} />
            {state === 'open' && <Button grow icon="walk" label={t('handle.take')} onPress={() => move(call, 'taken')} />}
            {asking && (
                <Confirm
                    title={t('handle.closeAsk', {callsign: call.callsign})}
                    text={t('handle.closeText')}
                    confirmLabel={t('handle.close')}
                    onConfirm={close}
                    onCancel={() => setAsking(false)}
                />
            )}
        </View>
    );
};
