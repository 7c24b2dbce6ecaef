import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCacheStore } from './createCacheStore';

export const cacheStore = createCacheStore(AsyncStorage);
