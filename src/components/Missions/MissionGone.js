import {useTranslation} from 'react-i18next';
import {useMissionLinks} from './useMissionLinks';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {Screen} from '../Screen/Screen';

/** Stands in for a screen whose mission is still loading, was deleted, or is no longer this member's to see. */
export const MissionGone = ({eventId, load, onRetry, Frame = Screen}) => {
    const {t} = useTranslation('missions');
    const {leave} = useMissionLinks(eventId);

    return (
        <Frame title={t('detail.mission')} eventId={eventId}>
            <LoadState load={load} ready={!load.loading && (Boolean(load.fetchedAt) || !load.problem)} onRetry={onRetry}>
                <EmptyState icon="flag-off-outline" text={t('detail.gone')} action={{label: t('common:back'), onPress: leave}} />
            </LoadState>
        </Frame>
    );
};
