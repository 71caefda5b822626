import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {fromByteArray} from 'base64-js';
import {OUT_OF_RANGE} from '../../../rules/checks';
import {useFormat} from '../../hooks/useFormat';
import {useServerCall} from '../../hooks/useServerCall';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS} from '../../Styles';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Notice} from '../Notice/Notice';
import {Text} from '../Text/Text';

// Fetched on a tap, since a photo takes half a minute on one bar of signal, and through the API client, since it needs the token.
const Photo = ({attemptId}) => {
    const {t} = useTranslation('missions');
    const {call, busy, problem} = useServerCall();
    const [uri, setUri] = useState(null);
    const [aspectRatio, setAspectRatio] = useState(4 / 3);

    // Android's Image.getSize refuses a data address.
    const takeShape = ({nativeEvent: {source}}) => setAspectRatio(source.width / source.height);

    const load = async () => {
        const {result} = await call({method: 'GET', url: `/verifications/${attemptId}/photo`, responseType: 'arraybuffer'});

        setUri(result && `data:image/jpeg;base64,${fromByteArray(new Uint8Array(result))}`);
    };

    return uri ? (
        <Image
            accessible
            role="img"
            aria-label={t('attempt.photo')}
            source={{uri}}
            resizeMode="contain"
            onLoad={takeShape}
            style={[styles.photo, {aspectRatio}]}
        />
    ) : (
        <>
            <Notice tone="danger" text={problem?.message} />
            <Button variant="quiet" icon="image-outline" label={t('attempt.showPhoto')} busy={busy} onPress={load} />
        </>
    );
};

/** One stored check of a checkpoint, for staff. */
export const CheckAttempt = ({attempt, event}) => {
    const {t} = useTranslation('missions');
    const {sheet, palette} = useTheme();
    const format = useFormat();
    const {id, result, note, remark, distanceM, accuracyM, byName, capturedAt, late, photoUrl} = attempt;
    const tone = result === 'pass' ? 'success' : 'danger';
    const outOfRange = result === 'fail' && note === OUT_OF_RANGE;
    const words = outOfRange ? remark : note;

    const facts = [
        byName ?? t('common:deletedUser'),
        format.time(capturedAt, event),
        distanceM === null ? t('attempt.noFix') : t('attempt.distance', {distance: format.distance(distanceM), accuracy: format.distance(accuracyM)}),
        late && t('attempt.late'),
    ];

    return (
        <View style={[styles.attempt, {borderColor: palette.hairline}]}>
            <View style={sheet.inline}>
                <Icon name={result === 'pass' ? 'check-circle-outline' : 'close-circle-outline'} size={20} tone={tone} />
                <Text variant="strong" tone={tone} style={sheet.grow}>
                    {t(outOfRange ? 'attempt.outOfRange' : `attempt.${result}`)}
                </Text>
            </View>
            <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
            {words ? <Text>{t('quoted', {text: words})}</Text> : null}
            {photoUrl ? <Photo attemptId={id} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    attempt: {gap: 4, paddingTop: 8, borderTopWidth: 1},
    photo: {width: '100%', maxHeight: 640, borderRadius: RADIUS},
});
