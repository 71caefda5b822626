import {useTranslation} from 'react-i18next';
import {Badge} from '../Badge/Badge';

const LOOKS = {
    draft: {icon: 'pencil-outline', tone: 'secondary'},
    active: {icon: 'play-circle-outline', tone: 'success'},
    ended: {icon: 'stop-circle-outline', tone: 'secondary'},
};

export const EventBadge = ({state}) => {
    const {t} = useTranslation();

    return <Badge label={t(`eventState.${state}`)} {...LOOKS[state]} />;
};
