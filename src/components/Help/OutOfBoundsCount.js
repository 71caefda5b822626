import {useTranslation} from 'react-i18next';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Button} from '../Button/Button';
import {useOutOfBounds} from './useOutOfBounds';

const PAUSE_MS = 15000;

/** For the map: shows only while somebody is out of bounds. */
export const OutOfBoundsCount = ({eventId, onPress}) => {
    const {t} = useTranslation('help');
    const styles = useThemedSheet(describeStyles);
    const {count} = useOutOfBounds(eventId, PAUSE_MS);

    return count > 0 ? (
        <Button variant="danger" icon="map-marker-alert-outline" label={t('bounds.count', {count})} onPress={onPress} style={styles.count} />
    ) : null;
};

const describeStyles = (palette) => ({
    count: {marginTop: 8, paddingHorizontal: 10, backgroundColor: palette.panel},
});
