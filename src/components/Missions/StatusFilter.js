import {useTranslation} from 'react-i18next';
import {filterStatusOf} from '../../../rules/missionList';
import {MISSION_STATUSES} from '../../../rules/terms';
import {Chip} from '../Chip/Chip';
import {STATUS_LOOKS} from '../../utils/statusLooks';
import {Strip} from './Strip';

/** One chip for each status that some of `missions` have, with its count, and one for those called off. A `value` of null means all. */
export const StatusFilter = ({missions, value, onChange}) => {
    const {t} = useTranslation('missions');

    const counted = [
        ...MISSION_STATUSES.map((status) => ({status, name: t(`common:status.${status}`), icon: STATUS_LOOKS[status].icon})),
        {status: 'calledOff', name: t('mark.calledOff'), icon: 'cancel'},
    ].map((chip) => ({...chip, count: missions.filter((mission) => filterStatusOf(mission) === chip.status).length}));

    return (
        <Strip role="radiogroup" aria-label={t('list.statusFilter')}>
            <Chip role="radio" label={`${t('common:all')} ${missions.length}`} selected={value === null} onPress={() => onChange(null)} />
            {counted
                .filter(({status, count}) => count > 0 || status === value)
                .map(({status, name, icon, count}) => (
                    <Chip
                        key={status}
                        role="radio"
                        label={`${name} ${count}`}
                        icon={icon}
                        selected={status === value}
                        onPress={() => onChange(status === value ? null : status)}
                    />
                ))}
        </Strip>
    );
};
