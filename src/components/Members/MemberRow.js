import {useTranslation} from 'react-i18next';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';

export const MemberRow = ({member, side, onPress}) => {
    const {t} = useTranslation();

    const facts = [
        t(`role.${member.role}`),
        member.factionId && side?.name,
        member.rank !== 'unit' && member.rank !== member.role && t(`rank.${member.rank}`),
        member.specialRole !== 'none' && t(`specialRole.${member.specialRole}`),
        member.email,
    ];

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
