import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../hooks/useNow';
import {Button} from '../Button/Button';
import {IconAction} from '../IconAction/IconAction';
import {HomeBar} from './HomeBar';

const dueStep = ({state, startsAt, endsAt, restored}, hasFactions, now) => {
    if (restored) {
        return 'review';
    }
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
    const [dismissed, setDismissed] = useState(null);
    const step = dueStep(event, hasFactions, useNow());
    const isUrgent = step === 'review';

    return step && step !== dismissed && !event.waiting ? (
        <HomeBar urgent={isUrgent} text={t(`due.${step}`)}>
            <Button label={t(`due.${step}Action`)} onPress={() => onChoose(step)} />
            {!isUrgent && <IconAction icon="close" label={t('due.later')} onPress={() => setDismissed(step)} />}
        </HomeBar>
    ) : null;
};
