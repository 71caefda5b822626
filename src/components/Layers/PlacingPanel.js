import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PLACE_FAULTS} from '../../../rules/places/faults';
import {readPlace} from '../../../rules/places/readPlace';
import {useEventPlace} from '../../hooks/useEventPlace';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {Notice} from '../Notice/Notice';
import {PageScroll} from '../PageScroll/PageScroll';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';
import {asksForMap} from './usePicturePlacing';

const TypedPlace = ({eventId, onPlace, onClose}) => {
    const {t, i18n} = useTranslation('layers');
    const near = useEventPlace(eventId);
    const [{text, fault}, setTyped] = useState({text: ''});

    const confirm = () => {
        const read = readPlace(text, near);

        setTyped({text, fault: read.fault});
        if (read.place) {
            onPlace(read.place);
            onClose();
        }
    };

    return (
        <Confirm title={t('placing.type')} keep={text !== ''} confirmLabel={t('common:done')} onConfirm={confirm} onCancel={onClose}>
            <TextField
                label={t('placing.place')}
                value={text}
                error={PLACE_FAULTS[fault]?.[i18n.language]}
                autoCorrect={false}
                onChange={(typed) => setTyped({text: typed})}
            />
        </Confirm>
    );
};

/** Says which spot to tap next. Where there is no base map to tap, a spot's coordinates can be typed. */
export const PlacingPanel = ({eventId, placing: {step, fault}, onPlace}) => {
    const {t} = useTranslation('layers');
    const [isTyping, setTyping] = useState(false);

    return (
        <PageScroll>
            <Section>
                <Text aria-live="polite">{t(`placing.${step}`)}</Text>
                <Notice tone="warning" text={fault && t(`placing.${fault}`)} />
                {asksForMap(step) && <Button variant="quiet" icon="keyboard-outline" label={t('placing.type')} onPress={() => setTyping(true)} />}
            </Section>
            {isTyping && <TypedPlace eventId={eventId} onPlace={onPlace} onClose={() => setTyping(false)} />}
        </PageScroll>
    );
};
