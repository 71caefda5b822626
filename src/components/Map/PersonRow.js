import {useTranslation} from 'react-i18next';
import {describePerson, sideOf} from '../../utils/people';
import {STALE_COLOR, personSymbol} from '../../../rules/map/symbols';
import {useFormat} from '../../hooks/useFormat';
import {MapSymbol} from './MapSymbol';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

export const findSide = (sides, person) => sides.find(({id}) => id === sideOf(person));

export const PersonMarker = ({person, sides, scale}) => (
    <MapSymbol scale={scale} parts={personSymbol({...person, color: (person.freshness === 'live' && findSide(sides, person)?.color) || STALE_COLOR})} />
);

export const PersonRow = ({person, sides, onPress}) => {
    const {t} = useTranslation('map');
    const age = useFormat().duration(person.ageMs);

    return (
        <Row
            title={person.callsign}
            detail={[findSide(sides, person)?.name, describePerson(t, person)].filter(Boolean).join(' · ')}
            left={<PersonMarker person={person} sides={sides} />}
            right={<Text variant="caption">{age}</Text>}
            aside={age}
            onPress={() => onPress(person)}
        />
    );
};
