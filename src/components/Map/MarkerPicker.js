import {useTranslation} from 'react-i18next';
import {objectiveSymbol, objectiveWidth} from '../../../rules/map/symbols';
import {usePeople} from './usePeople';
import {Dialog} from '../Dialog/Dialog';
import {MapSymbol} from './MapSymbol';
import {PersonRow} from './PersonRow';
import {Row} from '../Row/Row';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

const MOST_PEOPLE = 50;

/** Asks which was meant, when a tap has hit several markers. */
export const MarkerPicker = ({eventId, membershipIds, objectives, sides, onPerson, onObjective, onClose}) => {
    const {t} = useTranslation('map');
    const people = membershipIds.map(usePeople(eventId).find).filter(Boolean);

    return (
        <Dialog flush title={t('people.pick')} onClose={onClose}>
            {objectives.map((objective) => (
                <Row
                    key={objective.id}
                    title={objective.label}
                    detail={`${objective.number} ${objective.title} · ${objective.status === 'calledOff' ? t('calledOff') : t(`common:status.${objective.status}`)}`}
                    left={<MapSymbol parts={objectiveSymbol(objective)} width={objectiveWidth(objective) + 6} />}
                    onPress={() => onObjective(objective)}
                />
            ))}
            {people.slice(0, MOST_PEOPLE).map((person) => (
                <PersonRow key={person.membershipId} person={person} sides={sides} onPress={onPerson} />
            ))}
            {people.length > MOST_PEOPLE ? (
                <Section>
                    <Text tone="secondary">{t('people.more', {count: people.length - MOST_PEOPLE})}</Text>
                </Section>
            ) : null}
        </Dialog>
    );
};
