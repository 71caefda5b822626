import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {useMembership} from '../../hooks/useMembership';
import {EmptyState} from '../EmptyState/EmptyState';
import {Screen} from '../Screen/Screen';

export const EventGone = () => {
    const {t} = useTranslation('events');
    const navigation = useNavigation();

    return <EmptyState icon="flag-off-outline" text={t('home.gone')} action={{label: t('list.title'), onPress: () => navigation.popTo('EventList')}} />;
};

/** Takes an open screen away, with the codes or names that it holds, when its user is removed from the event or loses the right to `action`. */
export const EventAccess = ({eventId, action, children}) => {
    const {t} = useTranslation('events');
    const navigation = useNavigation();
    const membership = useMembership(eventId);

    if (membership && (!action || may(membership, action))) {
        return children;
    }

    return (
        <Screen title={t('home.title')}>
            {membership ? (
                <EmptyState icon="account-lock-outline" text={t('home.roleChanged')} action={{label: t('common:back'), onPress: navigation.goBack}} />
            ) : (
                <EventGone />
            )}
        </Screen>
    );
};
