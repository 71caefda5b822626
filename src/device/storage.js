import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Needs no web twin: in a browser the library uses IndexedDB.
export const createStorage = () => createAsyncStorage('field-control');
