import {describePerson} from '../../../src/utils/people.js';
import {t, translator} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {IconOnlyButton} from '../../parts/Button.js';
import {Direction} from '../parts/Direction.js';
import {useServerNow} from '../parts/useServerNow.js';

export const PersonCard = ({membershipId, onClose}) => {
    const {format, state} = useApp();
    const {session, members} = state;
    const now = useServerNow(1000);
    const person = session.positions.people(session.eventId).get(membershipId);
    const squad = members?.[membershipId]?.squad;

    const details = person
        ? [squad && t('squad', {squad}), describePerson(translator.t, person), t('map:card.ago', {duration: format.duration(now - person.recordedAt)})]
        : [t('map:card.gone')];

    return (
        <div className="card row">
            <span className="grow">
                <strong>{person?.callsign}</strong>
                <span className="facts">
                    <Direction to={person ? [person] : []} />
                    <span className="secondary">{details.filter(Boolean).join(' · ')}</span>
                </span>
            </span>
            <IconOnlyButton icon="close" label={t('close')} onClick={onClose} />
        </div>
    );
};
