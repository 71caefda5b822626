import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServerCall} from '../../hooks/useServerCall';
import {useToast} from '../../hooks/useToast';
import {deleteAccount} from '../../reducers/session';
import {SoleEventChoices} from '../Account/SoleEventChoices';
import {useSoleEvents} from '../Account/useSoleEvents';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

export const DeleteAccountScreen = () => {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const toast = useToast();
    const {call} = useServerCall();
    const sole = useSoleEvents();
    const {events, decisions, load, reload} = sole;
    // 'delete' for the account, or 'giveUp' for its events alone
    const [asking, setAsking] = useState(null);
    const [running, setRunning] = useState(null);
    const [problem, setProblem] = useState(null);
    const deleted = decisions?.filter((decision) => decision.delete).length;

    const confirm = async () => {
        const data = {events: decisions};

        setRunning(asking);
        setAsking(null);

        const outcome = await (asking === 'delete' ? dispatch(deleteAccount(data)) : call({method: 'DELETE', url: '/me/sole-events', data}));

        if (asking === 'delete' && outcome.state === 'sent') {
            return;
        }
        if (outcome.state === 'sent') {
            toast(t('giveUp.done'), {tone: 'success'});
        }

        setProblem(outcome.problem);
        await reload();
        setRunning(null);
    };

    const footer = (
        <Button
            variant="danger"
            label={t('delete.submit')}
            disabled={!decisions || running === 'giveUp'}
            busy={running === 'delete'}
            onPress={() => setAsking('delete')}
        />
    );

    return (
        <Screen title={t('delete.title')} footer={footer}>
            <Section>
                <Notice tone="danger" text={problem?.message} />
                <Text>{t('delete.explain')}</Text>
                {!events && load.problem?.kind === 'offline' ? (
                    <Notice tone="warning" text={load.problem.message} action={{label: t('common:retry'), onPress: reload}} />
                ) : (
                    <LoadState load={load} ready={Boolean(events)} onRetry={reload} />
                )}
            </Section>
            {events?.length > 0 && <SoleEventChoices sole={sole} busy={Boolean(running)} onGiveUp={() => setAsking('giveUp')} />}
            {asking && decisions && (
                <Confirm
                    danger
                    title={t(`${asking}.ask`)}
                    text={decisions.length > 0 ? t('delete.finalWithEvents', {deleted, handedOver: decisions.length - deleted}) : t('delete.final')}
                    confirmLabel={t(`${asking}.confirm`)}
                    onConfirm={confirm}
                    onCancel={() => setAsking(null)}
                />
            )}
        </Screen>
    );
};
