import * as SecureStore from 'expo-secure-store';

// The default keychain class is unreadable while the phone is locked, which is how it spends a drive.
const OPTIONS = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// Firebase's keys hold colons and brackets, which SecureStore refuses.
function encodeKey(key) {
    return key.replace(
        /[^a-z\d.-]/gi,
        (character) => `_${character.charCodeAt(0)}_`,
    );
}

/** The keychain or keystore, in the shape that Firebase asks of a storage. */
export const secureStorage = {
    getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
    setItem: (key, value) =>
        SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
};
