import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "./types";

const OPTIONS: SecureStore.SecureStoreOptions = {
	keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secretStore: SecretStore = {
	getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
	setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
