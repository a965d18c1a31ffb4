import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StoragePort} from '../service/ports';

/** A named database: the library's default store is capped at 6 MB on Android. */
export const createStorage = (): StoragePort => createAsyncStorage('farestub');
