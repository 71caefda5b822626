import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {Badge} from '../Badge/Badge';
import {Notice} from '../Notice/Notice';
import {Text} from '../Text/Text';
import {WalkTo} from '../WalkTo/WalkTo';
import {badgeOf, hasPlace} from './helpLooks';

/** All that staff know of a call, and the way to it. `onFind` leads to the caller on the live map, for a call without a position. */
export const HelpCallDetails = ({call, userId, me, onLocate, onFind}) => {
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const format = useFormat();
    const now = useNow(5000);
    const when = (time) => ({time: format.time(time), duration: format.duration(now - Date.parse(time))});
    const accuracy = call.accuracyM > 0 && `± ${format.distance(call.accuracyM)}`;

    const history = [
        t('detail.called', when(call.calledAt)),
        call.lastCalledAt !== call.calledAt && t('detail.calledAgain', when(call.lastCalledAt)),
        hasPlace(call) && [t('detail.position', when(call.recordedAt)), accuracy].filter(Boolean).join(' · '),
        call.closedByName && t('detail.closed', {...when(call.closedAt), name: call.closedByName}),
    ];

    return (
        <>
            <View style={sheet.wrapping}>
                <Badge {...badgeOf(t, call, userId)} />
            </View>
            {call.note ? <Text selectable>{call.note}</Text> : null}
            {hasPlace(call) && <WalkTo place={call} me={me} onLocate={onLocate} />}
            {!hasPlace(call) && call.state !== 'closed' && (
                <Notice tone="warning" title={t('noPosition')} text={t('detail.noPosition')} action={onFind && {label: t('detail.find'), onPress: onFind}} />
            )}
            <Text variant="caption">{history.filter(Boolean).join('\n')}</Text>
        </>
    );
};
