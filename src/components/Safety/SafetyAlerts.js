import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Confirm} from '../Confirm/Confirm';
import {Notice} from '../Notice/Notice';
import {Alarm} from './Alarm';
import {useAlarm} from './useAlarm';
import {useFailedCall} from './useFailedCall';
import {useNoticeNews} from './useNoticeNews';

const FailedCall = () => {
    const {t} = useTranslation('safety');
    const format = useFormat();
    const {failed, discard, callAgain} = useFailedCall();

    return failed ? (
        <Confirm
            danger
            keep
            title={t('call.stillAsk')}
            text={t('call.stillText', {time: format.time(failed.request.data.writtenAt)})}
            confirmLabel={t('call.again')}
            cancelLabel={t('call.withdraw')}
            onConfirm={callAgain}
            onCancel={discard}
        >
            <Notice tone="danger" title={t('call.notSent')} text={failed.problem.code === 'expired' ? null : failed.problem.message} />
        </Confirm>
    ) : null;
};

/** What notices and a cease-fire raise, on whichever screen the user is. */
export const SafetyAlerts = () => {
    const {event, notice, acknowledge} = useAlarm();

    useNoticeNews();

    return (
        <>
            <FailedCall />
            {event && <Alarm key={event.ceaseFire.noticeId} event={event} notice={notice} onAcknowledge={acknowledge} />}
        </>
    );
};
