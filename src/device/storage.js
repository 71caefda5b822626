import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const createStorage = () => createAsyncStorage('field-control');
