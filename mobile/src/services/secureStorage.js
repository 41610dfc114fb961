import * as SecureStore from 'expo-secure-store';

export const readSecret = (key) => SecureStore.getItemAsync(key);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key);
