import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {seesResults} from '../../../rules/results';
import {Button} from '../Button/Button';
import {HomeBar} from './HomeBar';

/** Puts the results one tap away once the event has ended, for those who may see them. */
export const ResultsBar = ({event}) => {
    const {t} = useTranslation('results');
    const navigation = useNavigation();

    return event.state === 'ended' && !event.waiting && seesResults(event.membership, event) ? (
        <HomeBar text={t(event.resultsPublished ? 'bar.published' : 'bar.ended')}>
            <Button icon="trophy-outline" label={t('title')} onPress={() => navigation.navigate('Results', {eventId: event.id})} />
        </HomeBar>
    ) : null;
};
