import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {isStaff} from '../../../rules/access';
import {useMembership} from '../../hooks/useMembership';
import {Row} from '../Row/Row';
import {CallButtons} from './CallButtons';
import {useHelpCalls} from './useHelpCalls';
import {useOutOfBounds} from './useOutOfBounds';
import {useOwnCall} from './useOwnCall';

const StaffRows = ({eventId, onOpen}) => {
    const {t} = useTranslation('help');
    const {unclosed} = useHelpCalls(eventId);
    const {count} = useOutOfBounds(eventId);
    const badge = (number, tone) => number > 0 && {label: String(number), tone};

    return (
        <>
            <Row icon="lifebuoy" title={t('list.title')} badge={badge(unclosed.length, 'danger')} onPress={() => onOpen('HelpCalls')} />
            <Row icon="map-marker-alert-outline" title={t('bounds.title')} badge={badge(count, 'warning')} onPress={() => onOpen('OutOfBounds')} />
        </>
    );
};

/** This feature's part of the safety control's sheet. */
export const HelpSheet = ({eventId, onDone}) => {
    const navigation = useNavigation();
    const membership = useMembership(eventId);
    const {makeCall} = useOwnCall(eventId);

    const open = (screen, params) => {
        onDone();
        navigation.navigate(screen, {eventId, ...params});
    };

    const call = (fields) => {
        makeCall(fields);
        open('OwnHelpCall', {withPosition: fields.withPosition});
    };

    return (
        <>
            <CallButtons onCall={call} />
            {isStaff(membership) && <StaffRows eventId={eventId} onOpen={open} />}
        </>
    );
};
