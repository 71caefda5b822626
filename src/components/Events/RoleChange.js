import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeRole} from '../../utils/people';
import {Button} from '../Button/Button';
import {HomeBar} from './HomeBar';

/** Tells a member who was given another role or faction. It stays until they answer, since the phone may be in a pocket. */
export const RoleChange = ({membership, factions}) => {
    const {t} = useTranslation('events');
    const [known, setKnown] = useState(membership);

    return known.role === membership.role && known.factionId === membership.factionId ? null : (
        <HomeBar urgent text={t('home.newRole', {role: describeRole(t, membership, factions)})}>
            <Button label={t('home.newRoleSeen')} onPress={() => setKnown(membership)} />
        </HomeBar>
    );
};
