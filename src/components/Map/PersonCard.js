import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates';
import {bearing, distanceM} from '../../../rules/geo';
import {useCopy} from '../../hooks/useCopy';
import {useFormat} from '../../hooks/useFormat';
import {usePeople} from './usePeople';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, TOUCH} from '../../Styles';
import {describePerson} from '../../utils/people';
import {Card} from '../Card/Card';
import {FactionTag} from '../FactionTag/FactionTag';
import {Icon} from '../Icon/Icon';
import {IconAction} from '../IconAction/IconAction';
import {PersonMarker, findSide} from './PersonRow';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const Fact = ({title, value, tone, onPress}) => {
    const Frame = onPress ? Tappable : View;

    return (
        <Frame style={styles.fact} {...(onPress && {label: `${title}, ${value}`, onPress})}>
            <Text variant="caption">{title}</Text>
            <Text variant="strong" tone={onPress ? 'accent' : tone}>
                {value}
            </Text>
        </Frame>
    );
};

const Copyable = ({text, label}) => {
    const {palette} = useTheme();
    const copy = useCopy();

    return (
        <Tappable label={label} onPress={() => copy(text)} style={[styles.copyable, {borderColor: palette.hairline}]}>
            <Text variant="caption" tone="text">
                {text}
            </Text>
            <Icon name="content-copy" size={14} tone="accent" />
        </Tappable>
    );
};

const Details = ({person, me, onLocate}) => {
    const {t} = useTranslation('map');
    const format = useFormat();
    const [coordinates, gridReference] = [formatCoordinates(person), formatGridReference(person)];

    const fromMe = () => {
        const degrees = Math.round(bearing(me, person)) % 360;

        return `${format.distance(distanceM(me, person))} · ${degrees}° ${t('compassPoints', {returnObjects: true})[Math.round(degrees / 45) % 8]}`;
    };

    return (
        <>
            <View style={styles.line}>
                <Fact
                    title={t('card.lastUpdate')}
                    value={t('card.ago', {duration: format.duration(person.ageMs)})}
                    tone={person.freshness === 'live' ? 'text' : 'warning'}
                />
                <Fact title={t('card.accuracy')} value={`± ${format.distance(person.accuracyM)}`} />
                <Fact title={t('card.fromMe')} value={me ? fromMe() : t('card.locateMe')} onPress={me ? undefined : onLocate} />
            </View>
            <View style={styles.line}>
                <Copyable text={coordinates} label={t('card.copyCoordinates', {text: coordinates})} />
                {gridReference ? <Copyable text={gridReference} label={t('card.copyGridReference', {text: gridReference})} /> : null}
            </View>
        </>
    );
};

/** One person, kept up to date for as long as the card is open. */
export const PersonCard = ({eventId, membershipId, sides, me, onLocate, onClose}) => {
    const {t} = useTranslation('map');
    const {sheet} = useTheme();
    const person = usePeople(eventId).find(membershipId);
    const isOnMap = Boolean(person) && person.freshness !== 'hidden';
    const side = isOnMap && findSide(sides, person);

    return (
        <Card role="region" aria-label={isOnMap ? person.callsign : t('card.gone')} style={styles.card}>
            <View style={sheet.inline}>
                {isOnMap ? (
                    <>
                        <PersonMarker person={person} sides={sides} scale={1.25} />
                        <View style={sheet.grow}>
                            <Text variant="title">{person.callsign}</Text>
                            <View style={styles.belonging}>
                                {side ? <FactionTag faction={side} /> : null}
                                <Text variant="caption">{describePerson(t, person)}</Text>
                            </View>
                        </View>
                    </>
                ) : (
                    <Text style={sheet.grow}>{t('card.gone')}</Text>
                )}
                <IconAction icon="close" label={t('common:close')} onPress={onClose} style={styles.close} />
            </View>
            {isOnMap ? <Details person={person} me={me} onLocate={onLocate} /> : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {padding: 10, gap: 4},
    close: {alignSelf: 'flex-start', margin: -6},
    belonging: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2},
    line: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
    fact: {flexGrow: 1, minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 4},
    copyable: {
        flexGrow: 1,
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 4,
        borderWidth: 1,
        borderRadius: RADIUS,
    },
});
