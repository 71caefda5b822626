import {Platform} from 'react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {withSplitValues} from './splitValues';

export const createStorage = () => {
    const storage = createAsyncStorage('field-control');

    return Platform.OS === 'android' ? withSplitValues(storage) : storage;
};
