import {Linking, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates';
import {dialAddressOf} from '../../../rules/helpCalls';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {useToast} from '../../hooks/useToast';
import {RADIUS, sized, TEXT_LIMITS} from '../../Styles';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {OWN_TONES} from './helpLooks';

const ICONS = {unsent: 'cloud-off-outline', withdrawing: 'cloud-off-outline', open: 'check', taken: 'walk', closed: 'check-all'};

const Large = (props) => <Text variant="title" limit={TEXT_LIMITS.pinned} style={useThemedSheet(describeStyles).large} {...props} />;

/** Whether the user's call has arrived, and who is coming. */
export const OwnCallStatus = ({status, call}) => {
    const {t} = useTranslation('help');
    const {palette, sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const format = useFormat();
    const wording = status === 'closed' && call.withdrawn ? 'withdrawn' : status;

    return (
        <View role="alert" style={[styles.status, {backgroundColor: palette[OWN_TONES[status]]}]}>
            <View style={sheet.inline}>
                <Icon name={ICONS[status]} size={32} tone="page" />
                <View style={sheet.grow}>
                    <Large tone="page">{t(`own.${wording}.title`, {name: call.takenByName ?? t('common:deletedUser')})}</Large>
                </View>
            </View>
            <Text tone="page">{t(`own.${wording}.text`)}</Text>
            <Text variant="strong" tone="page">{`${t(`kind.${call.kind}`)} · ${format.time(call.calledAt)}`}</Text>
        </View>
    );
};

/** The user's place, to be read out on the radio or the telephone. */
export const OwnPlace = ({fix}) => {
    const {t} = useTranslation('help');
    const format = useFormat();
    const gridReference = fix && formatGridReference(fix);
    const details = fix && [formatCoordinates(fix), fix.accuracyM > 0 && `± ${format.distance(fix.accuracyM)}`];

    return (
        <Card>
            <Text variant="caption">{t('own.place')}</Text>
            {fix ? <Large selectable>{gridReference ?? details[0]}</Large> : <Text>{t('own.noFix')}</Text>}
            {fix ? <Text selectable>{details.filter(Boolean).join(' · ')}</Text> : null}
        </Card>
    );
};

/** A telephone call often gets through where data does not. */
export const ControlPhone = ({number}) => {
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const toast = useToast();
    const dial = () => Linking.openURL(dialAddressOf(number)).catch(() => toast(t('own.cannotDial'), {tone: 'warning'}));

    return (
        <Card label={`${t('own.dial')}, ${number}`} onPress={dial}>
            <Text variant="caption">{t('own.dial')}</Text>
            <View style={sheet.inline}>
                <View style={sheet.grow}>
                    <Large tone="accent">{number}</Large>
                </View>
                <Icon name="phone" size={32} tone="accent" />
            </View>
        </Card>
    );
};

const describeStyles = () => ({
    status: {padding: 14, gap: 6, borderRadius: RADIUS},
    large: {fontSize: sized(28), lineHeight: sized(35)},
});
