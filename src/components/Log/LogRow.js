import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Icon} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

const joined = (parts) => parts.filter(Boolean).join(' · ');

export const LogRow = ({entry, words, faction, event, onOpen}) => {
    const {t} = useTranslation('missions');
    const format = useFormat();
    const {at, missionId, number, title} = entry;
    const {icon, tone, what, details = [], author, quote} = words;
    const signature = joined([format.time(at, event), author]);
    const quoted = quote ? t('quoted', {text: quote}) : null;

    return (
        <Row
            left={<Icon name={icon} tone={tone} />}
            title={what}
            detail={joined([missionId && `${number} ${title}`, faction?.name, ...details])}
            aside={joined([quoted, signature])}
            onPress={missionId && (() => onOpen(missionId))}
        >
            {quoted && <Text>{quoted}</Text>}
            <Text variant="caption">{signature}</Text>
        </Row>
    );
};
