import {ScreenPartsContext} from '../../contexts/ScreenPartsContext';
import {HelpBands} from '../Help/HelpBands';
import {HelpSheet} from '../Help/HelpSheet';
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

    const renderHelp = (close) => <HelpSheet eventId={eventId} onDone={close} />;
    const control = eventId ? <SafetyControl eventId={eventId} renderHelp={renderHelp} /> : null;
    const bands = (
        <>
            <CeaseFireBand eventId={eventId} plain={route.name === 'RollCall'} />
            <HelpBands eventId={eventId} route={route} />
        </>
    );

    return <ScreenPartsContext value={{control, bands}}>{children}</ScreenPartsContext>;
};
