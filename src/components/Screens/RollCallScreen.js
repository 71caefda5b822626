import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {may} from '../../../rules/access';
import {useFormat} from '../../hooks/useFormat';
import {selectEvent, selectRecord} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {EndDialog} from '../Safety/EndDialog';
import {RollCall} from '../Safety/RollCall';
import {Screen} from '../Screen/Screen';

export const RollCallScreen = ({navigation, route}) => {
    const {eventId, noticeId: openedId} = route.params;
    const {t} = useTranslation('safety');
    const format = useFormat();
    const {ceaseFire, membership} = useSelector((state) => selectEvent(state, eventId));
    const opened = useSelector((state) => selectRecord(state, eventId, 'notices', openedId));
    const [ending, setEnding] = useState(false);
    // Under the band of a new cease-fire, the answers to an earlier one would pass for its own.
    const noticeId = ceaseFire && opened?.kind === 'ceaseFire' ? ceaseFire.noticeId : openedId;
    const inForce = ceaseFire?.noticeId === noticeId;
    const subject = opened && (opened.kind === 'ceaseFire' ? t('resume.past') : opened.text);

    return (
        <Screen
            title={t('rollCall.title')}
            subtitle={!inForce && opened && `${format.time(opened.writtenAt)} · ${subject}`}
            eventId={eventId}
            scroll={false}
            footer={inForce && may(membership, 'endCeaseFire') && <Button icon="play" label={t('end.label')} onPress={() => setEnding(true)} />}
        >
            <RollCall eventId={eventId} noticeId={noticeId} onShow={(person) => navigation.navigate('PersonMap', {eventId, person})} />
            {ending && <EndDialog eventId={eventId} ceaseFire={ceaseFire} onClose={() => setEnding(false)} />}
        </Screen>
    );
};
