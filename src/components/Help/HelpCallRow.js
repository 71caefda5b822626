import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {describeWay} from '../../utils/way';
import {Badge} from '../Badge/Badge';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {badgeOf, hasPlace, KIND_ICONS, titleOf} from './helpLooks';

const TONES = {open: 'danger', taken: 'text', closed: 'secondary'};

/** One of `useHelpCalls`' calls. With `me` it has distance and bearing. */
export const HelpCallRow = ({call, userId, now, me, showEvent = false, onPress}) => {
    const {t} = useTranslation('help');
    const format = useFormat();
    const badge = badgeOf(t, call, userId);
    const age = t('ago', {duration: format.duration(now - Date.parse(call.calledAt))});
    const way = hasPlace(call) ? me && describeWay({t, format}, me, call) : call.state !== 'closed' && t('noPosition');

    return (
        <Row
            icon={KIND_ICONS[call.kind]}
            tone={TONES[call.state]}
            title={titleOf(t, call)}
            detail={[age, way, showEvent && call.eventName].filter(Boolean).join(' · ')}
            aside={[call.note, badge.label].filter(Boolean).join(', ')}
            onPress={() => onPress(call)}
        >
            {call.note ? <Text numberOfLines={2}>{call.note}</Text> : null}
            <View style={styles.badge}>
                <Badge {...badge} />
            </View>
        </Row>
    );
};

const styles = StyleSheet.create({
    badge: {alignItems: 'flex-start', paddingTop: 4},
});
