import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {usePeople} from './usePeople';
import {useTheme} from '../../hooks/useTheme';
import {TOUCH} from '../../Styles';
import {describePerson} from '../../utils/people';
import {describeWay} from '../../utils/way';
import {Card} from '../Card/Card';
import {FactionTag} from '../FactionTag/FactionTag';
import {IconAction} from '../IconAction/IconAction';
import {PersonMarker, findSide} from './PersonRow';
import {PlaceReference} from '../PlaceReference/PlaceReference';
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

const Details = ({person, me, onLocate}) => {
    const {t} = useTranslation('map');
    const format = useFormat();

    return (
        <>
            <View style={styles.line}>
                <Fact
                    title={t('card.lastUpdate')}
                    value={t('card.ago', {duration: format.duration(person.ageMs)})}
                    tone={person.freshness === 'live' ? 'text' : 'warning'}
                />
                <Fact title={t('card.accuracy')} value={`± ${format.distance(person.accuracyM)}`} />
                <Fact title={t('card.fromMe')} value={me ? describeWay({t, format}, me, person) : t('card.locateMe')} onPress={me ? undefined : onLocate} />
            </View>
            <PlaceReference place={person} />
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
});
