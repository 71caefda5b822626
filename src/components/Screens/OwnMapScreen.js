import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {boxAround, sidesOf} from '../../../rules/boxes';
import {formatCoordinates} from '../../../rules/coordinates';
import {PLACE_FAULTS} from '../../../rules/places/faults';
import {readPlace} from '../../../rules/places/readPlace';
import {useEventPlace} from '../../hooks/useEventPlace';
import {useFormat} from '../../hooks/useFormat';
import {useToast} from '../../hooks/useToast';
import {selectEvent} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {OwnMapFields} from '../OwnMap/OwnMapFields';
import {useOwnMap} from '../OwnMap/useOwnMap';
import {ProgressBar} from '../ProgressBar/ProgressBar';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

const USUAL_KM = 2;

export const OwnMapScreen = ({navigation, route}) => {
    const {eventId} = route.params;
    const {t, i18n} = useTranslation('ownMap');
    const format = useFormat();
    const toast = useToast();
    const event = useSelector((state) => selectEvent(state, eventId));
    const near = useEventPlace(eventId);
    const {status, load, reload, uploaded, problem, build, cancel, remove} = useOwnMap(event);
    const [values, setValues] = useState({place: near ? formatCoordinates(near) : '', km: USUAL_KM, file: null, elevation: null});
    const [placeError, setPlaceError] = useState(null);
    const [replaced, setReplaced] = useState(null);
    const [asking, setAsking] = useState(false);
    const isBusy = uploaded !== null || status?.state === 'building';
    const isDone = Boolean(replaced && event.map && event.map.id !== replaced.id) && status?.state === 'ready' && !isBusy;

    // A map that lacks something says so here first.
    useEffect(() => {
        if (isDone && !status.message && navigation.isFocused()) {
            toast(t('built'));
            navigation.goBack();
        }
    }, [isDone, status?.message, navigation, t, toast]);

    const change = (changes) => {
        setPlaceError(null);
        setValues((current) => ({...current, ...changes}));
    };

    const start = () => {
        const {place, fault} = readPlace(values.place, near);

        if (fault && (values.place.trim() !== '' || !values.file)) {
            setPlaceError(PLACE_FAULTS[fault][i18n.language]);
        } else {
            setReplaced({id: event.map?.id});
            build({...values, bbox: place && boxAround([place], (values.km * 1000) / 2)});
        }
    };

    const confirmRemoval = () => {
        setAsking(false);
        remove();
    };

    const [width, height] = event.map ? sidesOf(event.map.bbox).map(format.distance) : [];
    const failure = problem?.message ?? (status?.state === 'failed' ? status.message : null);

    const footer = isBusy ? (
        <Button variant="quiet" label={t('common:cancel')} onPress={cancel} />
    ) : (
        <Button icon="map-plus" label={t(event.map ? 'rebuild' : 'build')} disabled={!status?.hasSource && !values.file} onPress={start} />
    );

    return (
        <Screen title={t('title')} subtitle={event.name} eventId={eventId} footer={status && footer}>
            {!status && <LoadState load={load} ready={false} onRetry={reload} />}
            {status && isBusy && (
                <Section>
                    <Text variant="strong">{t(uploaded === null ? 'building' : 'uploading')}</Text>
                    <ProgressBar label={t('title')} share={uploaded ?? status.progress} />
                    <Text tone="secondary">{t(uploaded === null ? 'mayLeave' : 'keepOpen')}</Text>
                </Section>
            )}
            {status && !isBusy && (
                <>
                    <Section>
                        <Notice tone="danger" title={failure && t(event.map ? 'failedWithOld' : 'failed')} text={failure} />
                        {event.map ? (
                            <Notice
                                tone="success"
                                title={t('has', {width, height})}
                                text={status.state === 'ready' && status.message}
                                action={{icon: 'delete-outline', label: t('remove'), onPress: () => setAsking(true)}}
                            />
                        ) : (
                            <Text>{t('intro')}</Text>
                        )}
                    </Section>
                    <OwnMapFields {...{values, status, placeError}} onChange={change} />
                </>
            )}
            {asking && (
                <Confirm
                    danger
                    title={t('remove')}
                    text={t('removeAsk')}
                    confirmLabel={t('common:delete')}
                    onConfirm={confirmRemoval}
                    onCancel={() => setAsking(false)}
                />
            )}
        </Screen>
    );
};
