import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTeamCounts} from '../../hooks/useTeamCounts';
import {Button} from '../Button/Button';
import {IconAction} from '../IconAction/IconAction';
import {HomeBar} from './HomeBar';

/** Says that players wait to be admitted. Once dismissed, it comes back only when more of them do. */
export const WaitingPlayers = ({eventId, onReview}) => {
    const {t} = useTranslation('team');
    const {waiting} = useTeamCounts(eventId);
    const [dismissed, setDismissed] = useState(0);

    if (waiting < dismissed) {
        setDismissed(waiting);
    }

    return waiting > dismissed ? (
        <HomeBar text={t('bar', {count: waiting})}>
            <Button label={t('review')} onPress={onReview} />
            <IconAction icon="close" label={t('events:due.later')} onPress={() => setDismissed(waiting)} />
        </HomeBar>
    ) : null;
};
