import {StyleSheet, View} from 'react-native';
import {useReveal} from '../../hooks/useReveal';
import {Text} from '../Text/Text';

/** The label, hint and error around a control. `error` is worded to follow the label, or `subject` where that is a plural: "Name" + "is required". */
export const Field = ({label, subject = label, hint, error, style, children}) => {
    const view = useReveal(error);

    return (
        <View ref={view} collapsable={false} style={[styles.field, style]}>
            <Text variant="label" tone="secondary">
                {label}
            </Text>
            {children}
            {error ? (
                <Text role="alert" variant="caption" tone="danger" style={styles.error}>
                    {`${subject} ${error}.`}
                </Text>
            ) : null}
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    field: {gap: 4},
    error: {fontWeight: 'bold'},
});
