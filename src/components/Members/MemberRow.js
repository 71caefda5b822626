import {useTranslation} from 'react-i18next';
import {describePerson} from '../../utils/people';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';

export const MemberRow = ({member, side, onPress}) => {
    const {t} = useTranslation();

    const facts = [describePerson(t, member), member.factionId && side?.name, member.squad, member.email];

    return (
        <Row
            title={member.callsign ?? member.email}
            detail={facts.filter(Boolean).join(' · ')}
            left={<Swatch color={side?.color} />}
            badge={member.waiting && {icon: 'cloud-upload-outline', tone: 'warning', label: t('waiting')}}
            onPress={onPress}
        />
    );
};
