import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Icon} from '../Icon/Icon';
import {IconAction} from '../IconAction/IconAction';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';

const BADGES = {
    waiting: {icon: 'help-circle-outline', tone: 'danger'},
    delivered: {icon: 'cellphone-check', tone: 'warning'},
    acknowledged: {icon: 'check-circle-outline', tone: 'success'},
    inPerson: {icon: 'account-check-outline', tone: 'success'},
    tickWaits: {icon: 'cloud-upload-outline', tone: 'warning'},
};

export const RollCallRow = ({row, side, now, onShow, onTick}) => {
    const {t} = useTranslation('safety');
    const format = useFormat();
    const {member, state, inPerson, tickWaits, lastHeardAt, position} = row;
    const name = member?.callsign ?? t('rollCall.unnamed');
    const isMissing = state !== 'acknowledged';
    const shownState = inPerson ? 'inPerson' : isMissing && tickWaits ? 'tickWaits' : state;
    const heard = lastHeardAt ? t('rollCall.heard', {duration: format.duration(now - Date.parse(lastHeardAt))}) : t('rollCall.neverHeard');
    const facts = [side?.name, member?.squad, isMissing && heard, isMissing && !position && t('rollCall.notOnMap')];

    return (
        <Row
            title={name}
            detail={facts.filter(Boolean).join(' · ')}
            left={<Swatch color={side?.color} />}
            badge={{...BADGES[shownState], label: t(`state.${shownState}`)}}
            {...(position && {right: <Icon name="map-marker-outline" tone="accent" />, aside: t('rollCall.show'), onPress: onShow})}
            action={onTick && isMissing && !tickWaits && <IconAction raised icon="check" label={t('rollCall.tick', {name})} onPress={onTick} />}
        />
    );
};
