import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServerData} from '../../hooks/useServerData';
import {selectScores} from '../../reducers/selectors';
import {LoadState} from '../LoadState/LoadState';
import {Screen} from '../Screen/Screen';
import {Standings} from './Standings';

/** Totals and places, which is all that generals and players get. */
export const PublishedResults = ({event}) => {
    const {t} = useTranslation('results');
    const ownScore = useSelector((state) => selectScores(state, event.id)[0]?.points);
    const {data, load, reload} = useServerData(`/events/${event.id}/results`, ownScore);

    return (
        <Screen title={t('title')} subtitle={event.name} eventId={event.id}>
            <LoadState load={load} ready={Boolean(data)} onRetry={reload}>
                {data && <Standings factions={data.factions} hasEnded />}
            </LoadState>
        </Screen>
    );
};
