import {useTranslation} from 'react-i18next';
import {describePerson} from '../../utils/people';
import {Button} from '../Button/Button';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';

/** A tap selects the player. `faction` is given where the list holds several. */
export const PlayerRow = ({player, faction, selected, onToggle, onAdmit}) => {
    const {t} = useTranslation('team');

    return (
        <Row
            role="checkbox"
            aria-checked={selected}
            icon={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            title={player.callsign}
            detail={[faction?.name, player.squad, describePerson(t, player)].filter(Boolean).join(' · ')}
            right={faction && <Swatch color={faction.color} />}
            badge={player.waiting && {icon: 'cloud-upload-outline', tone: 'warning', label: t('common:waiting')}}
            action={onAdmit && <Button variant="quiet" label={t('admit')} aria-label={`${t('admit')}: ${player.callsign}`} onPress={onAdmit} />}
            onPress={onToggle}
        />
    );
};
