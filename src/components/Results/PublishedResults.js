import {useTranslation} from 'react-i18next';
import {LoadState} from '../LoadState/LoadState';
import {Screen} from '../Screen/Screen';
import {Standings} from './Standings';
import {usePublishedResults} from './useResults';

/** Totals and places, which is all that generals and players get. */
export const PublishedResults = ({event}) => {
    const {t} = useTranslation('results');
    const {data, load, reload} = usePublishedResults(event.id);

    return (
        <Screen title={t('title')} subtitle={event.name} eventId={event.id}>
            <LoadState load={load} ready={Boolean(data)} onRetry={reload}>
                {data && <Standings factions={data.factions} hasEnded />}
            </LoadState>
        </Screen>
    );
};
