import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addMinutes} from 'date-fns/addMinutes';
import {useTheme} from '../../hooks/useTheme';
import {TOUCH} from '../../Styles';
import {Button} from '../Button/Button';
import {DateTimeField} from '../DateTimeField/DateTimeField';
import {IconAction} from '../IconAction/IconAction';

const STEPS = [-5, 5, 15, 30];

/** A time that may stay empty, with steps in minutes for gloves. While it is empty they count from `countFrom()`. */
export const TimeField = ({label, hint, error, value, countFrom, onChange}) => {
    const {t} = useTranslation('timetable');
    const {sheet} = useTheme();

    const stepButton = (minutes) => {
        const step = minutes < 0 ? `−${-minutes}` : `+${minutes}`;

        return (
            <Button
                key={minutes}
                grow
                variant="quiet"
                label={step}
                aria-label={t('form.step', {step, label})}
                disabled={!value && minutes < 0}
                onPress={() => onChange(addMinutes(value ?? countFrom(), minutes).toISOString())}
                style={styles.step}
            />
        );
    };

    return (
        <View style={styles.field}>
            <DateTimeField {...{label, hint, error, value}} suggested={countFrom()} onChange={(time) => onChange(time || null)} />
            <View style={[sheet.wrapping, styles.field]}>
                {STEPS.map(stepButton)}
                <IconAction raised icon="close" label={t('form.clear', {label})} disabled={!value} onPress={() => onChange(null)} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    field: {gap: 6},
    step: {minWidth: TOUCH, paddingHorizontal: 4},
});
