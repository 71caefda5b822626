import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {isStaff} from '../../../rules/access';
import {selectEvent} from '../../reducers/selectors';
import {EmptyState} from '../EmptyState/EmptyState';
import {PublishedResults} from '../Results/PublishedResults';
import {StaffResults} from '../Results/StaffResults';
import {Screen} from '../Screen/Screen';

export const ResultsScreen = ({route}) => {
    const {t} = useTranslation('results');
    const event = useSelector((state) => selectEvent(state, route.params.eventId));

    if (isStaff(event.membership)) {
        return <StaffResults event={event} />;
    }

    return event.resultsPublished ? (
        <PublishedResults event={event} />
    ) : (
        <Screen title={t('title')} subtitle={event.name} eventId={event.id}>
            <EmptyState icon="timer-sand" text={t('notPublished')} detail={t('notPublishedDetail')} />
        </Screen>
    );
};
