import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Badge} from '../Badge/Badge';
import {Card} from '../Card/Card';
import {EventBadge} from './EventBadge';
import {Text} from '../Text/Text';

export const EventCard = ({event, onPress}) => {
    const {t} = useTranslation();
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const period = format.period(event.startsAt, event.endsAt);
    const role = t(`role.${event.membership.role}`);
    const gameType = t(`gameType.${event.gameType}`);

    return (
        <Card
            label={[event.name, period, t(`eventState.${event.state}`), role, event.waiting && t('waiting'), gameType].filter(Boolean).join(', ')}
            stripe={event.state === 'active' && palette.success}
            onPress={onPress}
        >
            <Text variant="title">{event.name}</Text>
            <Text tone="secondary">{period}</Text>
            <View style={sheet.wrapping}>
                <EventBadge state={event.state} />
                <Badge icon="account-outline" tone="accent" label={role} />
                {event.waiting && <Badge icon="cloud-upload-outline" tone="warning" label={t('waiting')} />}
                <Text variant="caption">{gameType}</Text>
            </View>
        </Card>
    );
};
