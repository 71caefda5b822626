import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServerData} from '../../hooks/useServerData';
import {deleteAccount} from '../../reducers/session';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';

const DELETE_EVENT = 'delete';

export const DeleteAccountScreen = () => {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const {data: soleEvents, load, reload} = useServerData('/me/sole-events');
    const [fates, setFates] = useState({});
    const [step, setStep] = useState('choosing');
    const [problem, setProblem] = useState(null);
    const decided = soleEvents?.every(({id}) => fates[id]);

    const confirm = async () => {
        setStep('deleting');

        const events = soleEvents.map(({id}) => ({eventId: id, ...(fates[id] === DELETE_EVENT ? {delete: true} : {handOverTo: fates[id]})}));
        const outcome = await dispatch(deleteAccount({events}));

        if (outcome.state === 'refused') {
            setProblem(outcome.problem);
            setStep('choosing');
            reload();
        }
    };

    const fatesOf = ({candidates}) => [
        {value: '', label: t('delete.choose')},
        ...candidates.map(({id, callsign}) => ({value: id, label: t('delete.handOver', {name: callsign})})),
        {value: DELETE_EVENT, label: t('events:menu.delete')},
    ];

    const footer = <Button variant="danger" label={t('delete.submit')} disabled={!decided} busy={step === 'deleting'} onPress={() => setStep('asking')} />;

    return (
        <Screen title={t('delete.title')} footer={footer}>
            <Section>
                <Notice tone="danger" text={problem?.message} />
                <Text>{t('delete.explain')}</Text>
                {!soleEvents && load.problem?.kind === 'offline' ? (
                    <Notice tone="warning" text={load.problem.message} action={{label: t('common:retry'), onPress: reload}} />
                ) : (
                    <LoadState load={load} ready={Boolean(soleEvents)} onRetry={reload} />
                )}
            </Section>
            {soleEvents?.length > 0 && (
                <Section title={t('events:list.title')}>
                    <Text>{t('delete.lastGameMaster')}</Text>
                    {soleEvents.map((event) => (
                        <Select
                            key={event.id}
                            label={event.name}
                            options={fatesOf(event)}
                            value={fates[event.id] ?? ''}
                            onChange={(fate) => setFates({...fates, [event.id]: fate})}
                        />
                    ))}
                </Section>
            )}
            {step === 'asking' && (
                <Confirm
                    danger
                    title={t('delete.ask')}
                    text={t('delete.final')}
                    confirmLabel={t('delete.confirm')}
                    onConfirm={confirm}
                    onCancel={() => setStep('choosing')}
                />
            )}
        </Screen>
    );
};
