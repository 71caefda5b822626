import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Section} from '../Section/Section';
import {Swatch} from '../Swatch/Swatch';
import {Text} from '../Text/Text';

const headlineOf = (t, leaders, hasEnded) => {
    const names = leaders.map(({name}) => name).join(', ');

    if (!leaders[0]?.points) {
        return t(hasEnded ? 'headline.nobody' : 'headline.nobodyYet');
    }
    if (leaders.length > 1) {
        return t(hasEnded ? 'headline.draw' : 'headline.level', {names});
    }

    return t(hasEnded ? 'headline.wins' : 'headline.leads', {names});
};

/** Who won, and each faction's place and total. */
export const Standings = ({factions, hasEnded}) => {
    const {t} = useTranslation('results');
    const {sheet} = useTheme();
    const format = useFormat();
    const leaders = factions.filter(({place}) => place === 1);

    return (
        <Section>
            <View style={styles.headline}>
                <Icon name={leaders[0]?.points ? 'trophy-outline' : 'flag-checkered'} size={44} tone="accent" />
                <Text role="heading" aria-level={2} variant="title" center>
                    {headlineOf(t, leaders, hasEnded)}
                </Text>
            </View>
            {factions.map(({factionId, name, color, points, place}) => {
                const total = t('missions:points', {count: points, amount: format.number(points)});

                return (
                    <Card key={factionId} accessible role="group" aria-label={t('place', {place, name, total})} style={sheet.inline}>
                        <Text variant="title" style={styles.place}>{`${place}.`}</Text>
                        <Swatch color={color} />
                        <Text variant="strong" style={sheet.grow}>
                            {name}
                        </Text>
                        <Text variant="strong" style={styles.total}>
                            {total}
                        </Text>
                    </Card>
                );
            })}
        </Section>
    );
};

const styles = StyleSheet.create({
    headline: {alignItems: 'center', gap: 4},
    place: {minWidth: 24},
    total: {flexShrink: 1, textAlign: 'right'},
});
