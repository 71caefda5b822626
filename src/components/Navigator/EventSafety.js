import {ScreenPartsContext} from '../../contexts/ScreenPartsContext';
import {CeaseFireBand} from '../Safety/CeaseFireBand';
import {SafetyControl} from '../Safety/SafetyControl';

// Settings and the Outbox name no event, but belong to the one that they were opened from.
const eventBeneath = (navigation, route) => {
    const {routes} = navigation.getState();
    const beneath = routes.slice(0, routes.findIndex(({key}) => key === route.key) + 1);

    return beneath.findLast(({params}) => params?.eventId)?.params.eventId;
};

/** Gives every screen of an event the safety control and the safety bands. */
export const EventSafety = ({navigation, route, children}) => {
    const eventId = route.params?.eventId ?? eventBeneath(navigation, route);

    const control = eventId ? <SafetyControl eventId={eventId} /> : null;
    const bands = <CeaseFireBand eventId={eventId} plain={route.name === 'RollCall'} />;

    return <ScreenPartsContext value={{control, bands}}>{children}</ScreenPartsContext>;
};
