import {useTranslation} from 'react-i18next';
import {MISSION_STATUSES} from '../../../rules/terms';
import {Chip} from '../Chip/Chip';
import {STATUS_LOOKS} from './StatusChip';
import {Strip} from './Strip';

/** One chip for each status that some of `missions` have, with its count. A `value` of null means all. */
export const StatusFilter = ({missions, value, onChange}) => {
    const {t} = useTranslation('missions');

    const counted = MISSION_STATUSES.map((status) => ({status, count: missions.filter((mission) => mission.status === status).length}));

    return (
        <Strip role="radiogroup" aria-label={t('list.statusFilter')}>
            <Chip role="radio" label={`${t('common:all')} ${missions.length}`} selected={value === null} onPress={() => onChange(null)} />
            {counted
                .filter(({status, count}) => count > 0 || status === value)
                .map(({status, count}) => (
                    <Chip
                        key={status}
                        role="radio"
                        label={`${t(`common:status.${status}`)} ${count}`}
                        icon={STATUS_LOOKS[status].icon}
                        selected={status === value}
                        onPress={() => onChange(status === value ? null : status)}
                    />
                ))}
        </Strip>
    );
};
