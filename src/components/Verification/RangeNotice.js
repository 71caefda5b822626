import {useTranslation} from 'react-i18next';
import {isFreshFix, measureRange} from '../../../rules/checks';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useRangeWords} from './useRangeWords';
import {useServices} from '../../hooks/useServices';
import {Notice} from '../Notice/Notice';

const TICK_MS = 1000;

/** Whether a pass with this fix would count right now. */
export const RangeNotice = ({objective, fix}) => {
    const {t} = useTranslation('verification');
    const {clock} = useServices();
    const format = useFormat();
    const wordsFor = useRangeWords();
    const range = measureRange(objective, fix);
    const facts = {...wordsFor(range), accuracy: format.distance(fix.accuracyM)};

    // A fix grows old without any event. Its time is on the device's clock, not the server's.
    useNow(TICK_MS);

    if (!isFreshFix(fix, clock.now())) {
        const age = format.duration(clock.now() - fix.recordedAt);

        return <Notice tone="warning" icon="crosshairs-question" title={t('oldFix.title')} text={t('oldFix.text', {...facts, age})} />;
    }

    return <Notice tone={range.inRange ? 'success' : 'warning'} title={t(range.inRange ? 'inRange' : 'outOfRange')} text={t('distanceAndAccuracy', facts)} />;
};
