import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates';
import {readPlace} from '../../../rules/places/readPlace';
import {PLACE_FAULTS} from '../../../rules/places/faults';
import {typedAs} from './missionDraft';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {IconAction} from '../IconAction/IconAction';
import {Notice} from '../Notice/Notice';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';
import {Toggle} from '../Toggle/Toggle';

/** One objective of the mission form. Without `onRemove` only its place and radius can change. */
export const ObjectiveFields = ({objective, near, title, errorOf, locating, locationNotice, onChange, onTyped, onLocate, onRemove}) => {
    const {t, i18n} = useTranslation('missions');
    const {sheet} = useTheme();
    const {label, position, place, radiusM, requiresCheck} = objective;

    // The other notation, so that a slip in the typed one shows.
    const readAs = place && (/[a-z°]|^[^.,]*$/i.test(position) ? formatCoordinates(place) : formatGridReference(place));
    const cause = position.trim() && PLACE_FAULTS[readPlace(position, near).fault]?.[i18n.language];

    return (
        <Card role="group" aria-label={title} style={styles.card}>
            <View style={sheet.inline}>
                <Text variant="strong" style={sheet.grow}>
                    {onRemove ? title : label}
                </Text>
                {onRemove && <IconAction icon="delete-outline" tone="danger" label={t('form.removeObjective', {title})} onPress={onRemove} />}
            </View>
            {onRemove && <TextField label={t('field.label')} value={label} error={errorOf('label')} onChange={(text) => onChange({label: text})} />}
            <TextField
                label={t('field.position')}
                value={position}
                error={errorOf('position') && (cause || errorOf('position'))}
                hint={readAs ? `= ${readAs}` : t('form.positionHint')}
                autoCapitalize="characters"
                autoCorrect={false}
                onChange={(text) => onChange(typedAs(text, near))}
                onBlur={onTyped}
            />
            <Button variant="quiet" icon="crosshairs-gps" label={t('form.myPosition')} busy={locating} onPress={onLocate} />
            <Notice tone="warning" {...locationNotice} />
            <TextField
                label={t('field.radiusM')}
                value={radiusM}
                error={errorOf('radiusM')}
                inputMode="numeric"
                onChange={(text) => onChange({radiusM: text})}
            />
            {onRemove && (
                <Toggle label={t('field.requiresCheck')} hint={t('form.checkHint')} value={requiresCheck} onChange={(on) => onChange({requiresCheck: on})} />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: 10},
});
