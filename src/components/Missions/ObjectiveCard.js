import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Badge} from '../Badge/Badge';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {CheckAttempt} from './CheckAttempt';
import {IconAction} from '../IconAction/IconAction';
import {Text} from '../Text/Text';

const CHECK_LOOKS = {
    needed: {icon: 'map-marker-check-outline', tone: 'secondary'},
    open: {icon: 'magnify', tone: 'warning'},
    passed: {icon: 'check-circle-outline', tone: 'success'},
};

/** An objective as it is read. `checkpoint` and `attempts` are given for staff only, and `onVerify` while it can be checked. */
export const ObjectiveCard = ({objective, checkpoint, attempts, event, onShow, onVerify}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const format = useFormat();
    const {label, radiusM, requiresCheck} = objective;
    const check = checkpoint ? (checkpoint.state === 'passed' ? 'passed' : 'open') : 'needed';

    return (
        <Card>
            <View style={sheet.inline}>
                <View style={sheet.grow}>
                    <Text variant="strong">{label}</Text>
                    <Text selectable>{formatGridReference(objective)}</Text>
                    <Text variant="caption" selectable>
                        {formatCoordinates(objective)}
                    </Text>
                </View>
                <IconAction raised icon="crosshairs" label={t('objective.show', {label})} onPress={onShow} />
            </View>
            <View style={sheet.wrapping}>
                <Badge icon="radius-outline" label={t('objective.radius', {radius: format.distance(radiusM)})} />
                {requiresCheck && <Badge label={t(`objective.check.${check}`)} {...CHECK_LOOKS[check]} />}
            </View>
            {attempts.map((attempt) => (
                <CheckAttempt key={attempt.id} attempt={attempt} event={event} />
            ))}
            {onVerify && <Button variant="quiet" icon="map-marker-check-outline" label={t('objective.verify')} onPress={onVerify} />}
        </Card>
    );
};
