import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSlow} from '../../hooks/useSlow';
import {useTheme} from '../../hooks/useTheme';
import {EmptyState} from '../EmptyState/EmptyState';

/**
 * Stands in until there is something to show: nothing for a second, then a spinner, or the problem with a retry.
 * `ready` is true by default once the data has been fetched, now or earlier.
 */
export const LoadState = ({load, ready = Boolean(load.fetchedAt), onRetry, children = null}) => {
    const {t} = useTranslation();
    const {palette} = useTheme();
    const failed = load.problem && !load.loading;
    const slow = useSlow(!ready && !failed);

    if (ready) {
        return children;
    }

    if (failed) {
        const {kind, message} = load.problem;
        const text = {offline: t('notCached'), timeout: t('timedOut')}[kind] ?? message;

        return (
            <EmptyState icon={kind === 'refused' ? 'alert-circle-outline' : 'cloud-off-outline'} text={text} action={{label: t('retry'), onPress: onRetry}} />
        );
    }

    return slow ? <ActivityIndicator aria-label={t('loading')} size="large" color={palette.accent} style={styles.spinner} /> : null;
};

const styles = StyleSheet.create({
    spinner: {padding: 40},
});
