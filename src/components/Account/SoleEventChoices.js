import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';
import {DELETE_EVENT, LEAVE_EVENTS} from './useSoleEvents';

/** `sole` comes from useSoleEvents. */
export const SoleEventChoices = ({sole, busy, onGiveUp}) => {
    const {t} = useTranslation('account');
    const undecided = {value: '', label: t('delete.choose')};

    const optionsFor = ({candidates}) => [
        undecided,
        ...candidates.map(({id, callsign}) => ({value: id, label: t('delete.handOver', {name: callsign})})),
        {value: DELETE_EVENT, label: t('events:menu.delete')},
    ];

    const giveUp = <Button variant="quiet" label={t('giveUp.submit')} disabled={!sole.decisions} busy={busy} onPress={onGiveUp} />;
    const several = sole.events.length > 1;

    return (
        <Section title={t('events:list.title')}>
            <Text>{t('delete.lastGameMaster')}</Text>
            {several && (
                <Select
                    label={t('delete.all', {count: sole.events.length})}
                    hint={sole.choiceForAll === LEAVE_EVENTS ? t('delete.leaveAllHint') : undefined}
                    options={[undecided, {value: LEAVE_EVENTS, label: t('delete.leaveAll')}, {value: DELETE_EVENT, label: t('delete.deleteAll')}]}
                    value={sole.choiceForAll}
                    onChange={sole.chooseForAll}
                />
            )}
            {several && giveUp}
            {sole.events.map((event) => (
                <Select
                    key={event.id}
                    label={event.name}
                    options={optionsFor(event)}
                    value={sole.choices[event.id] ?? ''}
                    onChange={(choice) => sole.choose(event.id, choice)}
                />
            ))}
            {!several && giveUp}
        </Section>
    );
};
