import {useTranslation} from 'react-i18next';
import {may, reach} from '../../../rules/access';
import {seesResults} from '../../../rules/results';
import {useFormat} from '../../hooks/useFormat';
import {Dialog} from '../Dialog/Dialog';
import {EventBadge} from './EventBadge';
import {Row} from '../Row/Row';

const STATE_STEPS = {draft: ['start', 'play-circle-outline'], active: ['end', 'stop-circle-outline'], ended: ['reopen', 'restore']};

/** What this member can do with the event. `onChoose` gets the key of the entry. */
export const EventMenu = ({event, isOwner, onChoose, onClose}) => {
    const {t} = useTranslation('events');
    const format = useFormat();
    const manages = may(event.membership, 'manageEvent');

    const entries = [
        reach(event.membership, 'members') !== 'none' && ['members', 'account-group-outline'],
        may(event.membership, 'managePlayers') && ['team', 'account-check-outline'],
        may(event.membership, 'issueCodes') && event.state !== 'ended' && ['codes', 'qrcode'],
        may(event.membership, 'issueCodes') && ['print', 'printer-outline'],
        may(event.membership, 'readLog') && ['log', 'history'],
        event.state !== 'draft' && seesResults(event.membership, event) && ['results', 'trophy-outline'],
        manages && STATE_STEPS[event.state],
        manages && event.state !== 'ended' && ['edit', 'pencil-outline'],
        manages && ['copy', 'content-copy'],
        ['settings', 'cog-outline'],
        ['leave', 'exit-run', 'danger'],
        manages && isOwner && ['delete', 'delete-outline', 'danger'],
    ].filter(Boolean);

    const {kind, to} = event.waiting ?? {};
    const waitingKey = (to && STATE_STEPS[event.state][0]) || (kind === 'deleteEvent' && 'delete');
    const waiting = {disabled: true, detail: t('common:waiting')};

    return (
        <Dialog flush title={event.name} onClose={onClose}>
            <Row
                title={t(`common:gameType.${event.gameType}`)}
                detail={format.period(event.startsAt, event.endsAt)}
                right={<EventBadge state={event.state} />}
            />
            {entries.map(([key, icon, tone]) => (
                <Row key={key} icon={icon} tone={tone} title={t(`menu.${key}`)} onPress={() => onChoose(key)} {...(key === waitingKey && waiting)} />
            ))}
        </Dialog>
    );
};
