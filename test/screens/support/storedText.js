import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key and value in AsyncStorage, as one string to search. */
export async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
