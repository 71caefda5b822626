import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TOUCH} from '../../Styles';
import {Dialog} from '../Dialog/Dialog';
import {Icon} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';
import {useCeaseFire} from './useCeaseFire';
import {useCeaseFireButton} from './useCeaseFireButton';
import {useUnreadCount} from './useUnreadCount';

/** The one button that leads to the cease-fire, the notices and, through `renderHelp(close)`, to calling for help. */
export const SafetyControl = ({eventId, renderHelp}) => {
    const {t} = useTranslation('safety');
    const navigation = useNavigation();
    const styles = useThemedSheet(describeStyles);
    const {event, ceaseFire} = useCeaseFire(eventId);
    const unread = useUnreadCount(eventId);
    const [sheetOpen, setSheetOpen] = useState(false);
    const close = () => setSheetOpen(false);
    const {button, dialog} = useCeaseFireButton(eventId, {onUse: close});

    // An event that is only on this device has no one to tell.
    if (!event?.membership.id) {
        return null;
    }

    const {membership} = event;
    const unreadText = unread > 0 && t('unread', {count: unread});

    const open = (screen, params) => {
        close();
        navigation.navigate(screen, {eventId, ...params});
    };

    return (
        <>
            <Tappable label={[t('title'), unreadText].filter(Boolean).join(', ')} onPress={() => setSheetOpen(true)} style={styles.control}>
                <View style={styles.face}>
                    <Icon name="alarm-light" size={24} tone="onAlarm" />
                </View>
                {unread > 0 && (
                    <Text variant="caption" tone="page" center limit={1} style={styles.count}>
                        {unread > 9 ? '9+' : unread}
                    </Text>
                )}
            </Tappable>
            {sheetOpen && (
                <Dialog flush title={t('title')} footer={button} onClose={close}>
                    {renderHelp?.(close)}
                    <Row
                        icon="bullhorn-outline"
                        title={t('notices.title')}
                        badge={unreadText && {label: unreadText, tone: 'accent'}}
                        onPress={() => open('Notices')}
                    />
                    {ceaseFire && may(membership, 'sendNotices') && (
                        <Row icon="account-check-outline" title={t('rollCall.title')} onPress={() => open('RollCall', {noticeId: ceaseFire.noticeId})} />
                    )}
                </Dialog>
            )}
            {dialog}
        </>
    );
};

const describeStyles = (palette) => ({
    control: {width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center'},
    face: {padding: 7, borderRadius: RADIUS, borderWidth: 1, borderColor: palette.danger, backgroundColor: palette.alarm},
    count: {
        position: 'absolute',
        top: -2,
        left: -2,
        minWidth: 22,
        paddingHorizontal: 4,
        overflow: 'hidden',
        fontWeight: 'bold',
        borderRadius: 11,
        backgroundColor: palette.text,
    },
});
