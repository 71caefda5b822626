import {useTranslation} from 'react-i18next';
import {Badge} from '../Badge/Badge';

export const STATUS_LOOKS = {
    planned: {icon: 'pencil-outline', tone: 'secondary'},
    offered: {icon: 'email-fast-outline', tone: 'accent'},
    accepted: {icon: 'handshake-outline', tone: 'info'},
    declined: {icon: 'close-octagon-outline', tone: 'danger'},
    inVerification: {icon: 'map-marker-question-outline', tone: 'warning'},
    verified: {icon: 'check-decagram-outline', tone: 'success'},
    released: {icon: 'flag-checkered', tone: 'success'},
};

export const StatusChip = ({status}) => {
    const {t} = useTranslation();

    return <Badge label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
};
