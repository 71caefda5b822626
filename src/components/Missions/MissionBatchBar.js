import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {IconAction} from '../IconAction/IconAction';
import {Text} from '../Text/Text';

/** "1001–1004, 1007" */
const inRuns = (numbers) => {
    const sorted = [...numbers].sort((one, other) => one - other);
    const firsts = sorted.filter((number, index) => sorted[index - 1] !== number - 1);
    const lasts = sorted.filter((number, index) => sorted[index + 1] !== number + 1);

    return firsts.map((first, index) => (first === lasts[index] ? first : `${first}–${lasts[index]}`)).join(', ');
};

/** The footer while missions are being selected. `batch` comes from useMissionBatch. */
export const MissionBatchBar = ({batch, factionsById}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const [asked, setAsked] = useState(null);

    const confirm = () => {
        setAsked(null);
        batch.send(asked);
    };

    const byFaction = (missions) =>
        [...factionsById.values()]
            .map(({id, name}) => ({id, name, numbers: missions.filter(({factionId}) => factionId === id).map(({number}) => number)}))
            .filter(({numbers}) => numbers.length > 0);

    return (
        <>
            <View style={sheet.inline}>
                <IconAction icon="close" label={t('batch.stop')} onPress={batch.stop} />
                <Text variant="strong" style={sheet.grow}>
                    {t('batch.selected', {count: batch.count})}
                </Text>
                <Button variant="link" label={t(batch.allSelected ? 'batch.none' : 'batch.all')} onPress={batch.toggleAll} />
            </View>
            <View style={sheet.wrapping}>
                {batch.moves.map((move) => (
                    <Button
                        key={move.to}
                        grow
                        label={t(`batch.${move.to}.button`, {count: move.missions.length})}
                        disabled={move.missions.length === 0}
                        onPress={() => setAsked(move)}
                    />
                ))}
            </View>
            {asked && (
                <Confirm
                    title={t(`batch.${asked.to}.question`, {count: asked.missions.length})}
                    text={t(`batch.${asked.to}.effect`)}
                    confirmLabel={t(`step.${asked.to}`)}
                    onConfirm={confirm}
                    onCancel={() => setAsked(null)}
                >
                    {byFaction(asked.missions).map(({id, name, numbers}) => (
                        <Text key={id}>
                            <Text variant="strong">{`${name}: `}</Text>
                            {inRuns(numbers)}
                        </Text>
                    ))}
                </Confirm>
            )}
        </>
    );
};
