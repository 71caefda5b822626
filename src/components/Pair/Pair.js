import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTextRoom} from '../../hooks/useTextRoom';

/** Two fields side by side, or one above the other where the text is large. */
export const Pair = ({children}) => {
    const {cramped} = useTextRoom();

    return (
        <View style={[styles.pair, !cramped && styles.beside]}>
            {Children.map(children, (field) => field && <View style={!cramped && styles.half}>{field}</View>)}
        </View>
    );
};

const styles = StyleSheet.create({
    pair: {gap: 12},
    beside: {flexDirection: 'row'},
    half: {flex: 1},
});
