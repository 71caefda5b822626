import {useTranslation} from 'react-i18next';
import {Screen} from '../Screen/Screen';
import {MapScreen} from './MapScreen';

/** The live map, opened on one person, above the list that named them. */
export const PersonMapScreen = ({route}) => {
    const {eventId, person} = route.params;
    const {t} = useTranslation('events');

    return (
        <Screen title={person.callsign ?? t('home.map')} eventId={eventId} scroll={false}>
            <MapScreen active eventId={eventId} startAt={person} />
        </Screen>
    );
};
