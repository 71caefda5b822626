import {Footer} from '../Footer/Footer';
import {useCeaseFireButton} from '../Safety/useCeaseFireButton';

/** The safety sheet's cease-fire button, under the desk's map. An open dialog stays when the bar is no longer `shown`. */
export const CeaseFireBar = ({eventId, shown}) => {
    const {button, dialog} = useCeaseFireButton(eventId, {compact: true});

    return (
        <>
            {shown && button ? <Footer>{button}</Footer> : null}
            {dialog}
        </>
    );
};
