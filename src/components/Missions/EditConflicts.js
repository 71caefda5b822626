import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFieldNames} from './useFieldNames';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Field} from '../Field/Field';
import {Notice} from '../Notice/Notice';
import {Text} from '../Text/Text';

const Conflict = ({conflict, factionsById, onChoose}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const format = useFormat();
    const {field, objectiveId, mine, theirs} = conflict;
    const objectiveLabel = objectiveId && (mine ?? theirs).label;

    const titleOf = () => {
        if (field === 'removal') {
            return objectiveLabel;
        }

        return t(objectiveId ? 'conflict.ofObjective' : 'conflict.ofMission', {label: objectiveLabel, field: t(`field.${field}`)});
    };

    const inWords = (side) => {
        const value = objectiveId ? side[field] : side;

        if (field === 'order') {
            return value.map(({label}) => label).join(', ');
        }
        if (field === 'verifyWhen') {
            return t(`timetable:verifyWhen.${value}`);
        }
        if (value && (field === 'offerAt' || field === 'dueAt')) {
            return format.dateTime(value);
        }
        if (typeof value === 'boolean') {
            return t(value ? 'conflict.yes' : 'conflict.no');
        }

        return (field === 'factionId' ? factionsById.get(value)?.name : value) || t('conflict.empty');
    };

    return (
        <Card role="group" aria-label={titleOf()}>
            <Text variant="strong">{titleOf()}</Text>
            {field === 'removal' ? (
                <Text>{t(mine ? 'conflict.theyRemoved' : 'conflict.youRemoved')}</Text>
            ) : (
                ['theirs', 'mine'].map((side) => (
                    <Field key={side} label={t(`conflict.${side}`)}>
                        <Text selectable>{inWords(conflict[side])}</Text>
                    </Field>
                ))
            )}
            <View style={sheet.wrapping}>
                <Button grow variant="quiet" label={t('conflict.takeTheirs')} onPress={() => onChoose(conflict, 'theirs')} />
                <Button grow variant="quiet" label={t('conflict.keepMine')} onPress={() => onChoose(conflict, 'mine')} />
            </View>
        </Card>
    );
};

/** Says what someone else has saved while the form was open, and asks about each field that both changed. `otherEdits` is from useOtherEdits. */
export const EditConflicts = ({otherEdits: {conflicts, choose, takenFields}, factionsById, failedSaves}) => {
    const {t} = useTranslation('missions');
    const namesOf = useFieldNames();

    if (conflicts.length === 0) {
        return takenFields.length > 0 && <Notice title={t('conflict.title')} text={t('conflict.taken', {fields: namesOf(takenFields)})} />;
    }

    const saveFailed = failedSaves > 0;

    // The key brings the notice into sight again at each try.
    return (
        <>
            <Notice
                key={failedSaves}
                tone={saveFailed ? 'danger' : 'warning'}
                title={t(saveFailed ? 'conflict.notSaved' : 'conflict.title')}
                text={t('conflict.text')}
            />
            {conflicts.map((conflict) => (
                <Conflict key={`${conflict.objectiveId}/${conflict.field}`} conflict={conflict} factionsById={factionsById} onChoose={choose} />
            ))}
        </>
    );
};
