import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Card} from '../Card/Card';
import {Text} from '../Text/Text';

/** "1001–1004, 1007" */
const inRuns = (numbers) => {
    const sorted = [...numbers].sort((one, other) => one - other);
    const firsts = sorted.filter((number, index) => sorted[index - 1] !== number - 1);
    const lasts = sorted.filter((number, index) => sorted[index + 1] !== number + 1);

    return firsts.map((first, index) => (first === lasts[index] ? first : `${first}–${lasts[index]}`)).join(', ');
};

/** The missions that a question about a selection names: each faction's numbers and points, or for a general the orders themselves. */
export const BatchSummary = ({action, missions, factionsById}) => {
    const {t} = useTranslation('missions');
    const format = useFormat();
    const pointsText = (points) => t('points', {count: points, amount: format.number(points)});

    // "Opened" may be the doing of the faction's other general.
    if (action === 'accepted') {
        return missions.map(({id, number, title, points, briefing, objectives}) => (
            <Card key={id}>
                <Text variant="strong">{`${number} ${title} · ${pointsText(points)}`}</Text>
                {briefing ? <Text>{briefing}</Text> : null}
                {objectives.length > 0 && <Text variant="caption">{objectives.map(({label}) => label).join(', ')}</Text>}
            </Card>
        ));
    }

    return [...factionsById.values()].map(({id, name}) => {
        const own = missions.filter(({factionId}) => factionId === id);
        const total = own.reduce((sum, {points}) => sum + points, 0);

        return (
            own.length > 0 && (
                <Text key={id}>
                    <Text variant="strong">{`${name}: `}</Text>
                    {`${inRuns(own.map(({number}) => number))} · ${pointsText(total)}`}
                </Text>
            )
        );
    });
};
