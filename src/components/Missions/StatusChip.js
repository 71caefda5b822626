import {useTranslation} from 'react-i18next';
import {STATUS_LOOKS} from '../../utils/statusLooks';
import {Badge} from '../Badge/Badge';

export const StatusChip = ({status}) => {
    const {t} = useTranslation();

    return <Badge label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
};
