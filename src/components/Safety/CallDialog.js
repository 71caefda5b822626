import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NOTICE_LENGTH} from '../../../rules/notices';
import {Confirm} from '../Confirm/Confirm';
import {TextField} from '../TextField/TextField';

export const CallDialog = ({onCall, onClose}) => {
    const {t} = useTranslation('safety');
    const [text, setText] = useState('');

    return (
        <Confirm danger keep={text !== ''} title={t('call.ask')} confirmLabel={t('call.confirm')} onConfirm={() => onCall(text)} onCancel={onClose}>
            <TextField label={t('call.reason')} value={text} onChange={setText} maxLength={NOTICE_LENGTH} />
        </Confirm>
    );
};
