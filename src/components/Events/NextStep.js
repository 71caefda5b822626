import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useNow} from '../../hooks/useNow';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Button} from '../Button/Button';
import {IconAction} from '../IconAction/IconAction';
import {Text} from '../Text/Text';

const dueStep = ({state, startsAt, endsAt}, hasFactions, now) => {
    if (state === 'active' && now >= Date.parse(endsAt)) {
        return 'end';
    }
    if (state !== 'ended' && !hasFactions) {
        return 'members';
    }

    return state === 'draft' && now >= Date.parse(startsAt) ? 'start' : null;
};

/** Reminds a game master of what is due, since nothing starts or ends by itself. `onChoose` gets the key of the event menu's entry. */
export const NextStep = ({event, hasFactions, onChoose}) => {
    const {t} = useTranslation('events');
    const styles = useThemedSheet(describeStyles);
    const {lineLimit} = useTextRoom();
    const [dismissed, setDismissed] = useState(null);
    const step = dueStep(event, hasFactions, useNow());

    return step && step !== dismissed && !event.waiting ? (
        <View style={styles.bar}>
            <TextLimitContext value={lineLimit}>
                <Text variant="caption" tone="text" style={styles.text}>
                    {t(`due.${step}`)}
                </Text>
                <Button label={t(`due.${step}Action`)} onPress={() => onChoose(step)} />
                <IconAction icon="close" label={t('due.later')} onPress={() => setDismissed(step)} />
            </TextLimitContext>
        </View>
    ) : null;
};

const describeStyles = (palette) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingLeft: 16,
        paddingRight: 4,
        paddingVertical: 6,
        borderBottomWidth: 0.5,
        borderColor: palette.outline,
    },
    text: {flex: 1},
});
