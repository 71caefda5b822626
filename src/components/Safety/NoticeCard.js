import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Badge} from '../Badge/Badge';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Text} from '../Text/Text';

const badgeOf = (t, {kind, waiting}, {isNew, inForce}) => {
    if (waiting) {
        return {icon: 'cloud-upload-outline', tone: 'warning', label: t('common:waiting')};
    }
    if (kind === 'ceaseFire') {
        return inForce ? {icon: 'hand-back-right', tone: 'danger', label: t('notices.inForce')} : {icon: 'check', label: t('notices.over')};
    }

    return isNew ? {icon: 'circle-medium', tone: 'accent', label: t('notices.unread')} : null;
};

/** One notice with its age. With `onRollCall`, also how many have it, as far as `counts` are known. */
export const NoticeCard = ({notice, faction, now, isNew, inForce, counts, onRollCall}) => {
    const {t} = useTranslation('safety');
    const {sheet} = useTheme();
    const format = useFormat();
    const {kind, text, visibility, byName, byRole, writtenAt, waiting} = notice;
    const badge = badgeOf(t, notice, {isNew, inForce});
    const title = {ceaseFire: t('ceaseFire'), resume: t('resume.past')}[kind] ?? t('to.named', {name: faction?.name ?? t(`to.${visibility}`)});
    const sender = waiting ? [] : [byName ?? t('common:deletedUser'), t(`common:role.${byRole}`)];
    const age = t('ago', {duration: format.duration(now - Date.parse(writtenAt))});
    const reach = counts ? t(kind === 'ceaseFire' ? 'acknowledgedCount' : 'reachedCount', counts) : t('rollCall.title');

    return (
        <Card>
            <View style={sheet.inline}>
                <Text variant="strong" tone={inForce ? 'danger' : 'text'} style={sheet.grow}>
                    {title}
                </Text>
                {badge && <Badge {...badge} />}
            </View>
            {text ? <Text selectable>{text}</Text> : null}
            <Text variant="caption">{[format.time(writtenAt), age, ...sender].join(' · ')}</Text>
            {onRollCall && <Button variant="quiet" icon="account-check-outline" label={reach} onPress={onRollCall} />}
        </Card>
    );
};
