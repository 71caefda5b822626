import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatCoordinates} from '../../../rules/coordinates';
import {useFieldNames} from './useFieldNames';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Field} from '../Field/Field';
import {Notice} from '../Notice/Notice';
import {Text} from '../Text/Text';

/** Someone else saved the mission while this form was open. Shows their version of each `clashing` field, and lets the user choose. `problem` is a refused save. */
export const EditConflict = ({mission, factionsById, theirs, clashing, problem, onCatchUp}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const namesOf = useFieldNames();

    const theirVersion = {
        ...mission,
        factionId: factionsById.get(mission.factionId)?.name,
        objectives: mission.objectives.map((objective) => `${objective.label}: ${formatCoordinates(objective)}, ${objective.radiusM} m`).join('\n'),
    };

    return (
        <>
            <Notice
                tone={problem ? 'danger' : 'warning'}
                title={t(problem ? 'conflict.notSaved' : 'conflict.title')}
                text={t('conflict.text', {fields: namesOf(theirs)})}
            />
            {clashing.map((field) => (
                <Card key={field}>
                    <Field label={t('conflict.theirs', {field: namesOf([field])})}>
                        <Text selectable>{theirVersion[field]}</Text>
                    </Field>
                </Card>
            ))}
            <View style={sheet.wrapping}>
                {clashing.length > 0 && <Button grow variant="quiet" label={t('conflict.takeTheirs')} onPress={() => onCatchUp(false)} />}
                <Button grow label={t(clashing.length > 0 ? 'conflict.keepMine' : 'conflict.merge')} onPress={() => onCatchUp(true)} />
            </View>
        </>
    );
};
