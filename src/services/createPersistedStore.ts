import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";

/** Creates a store that loads from `keyValueStore` and writes to it synchronously in `setState`. */
export function createPersistedStore<State extends object>(
	keyValueStore: KeyValueStore,
	name: string,
	initialState: State,
): StoreApi<State> {
	const storage = createJSONStorage<State>(() => ({
		getItem: (key) => keyValueStore.getString(key) ?? null,
		setItem: (key, value) => keyValueStore.set(key, value),
		removeItem: (key) => keyValueStore.remove(key),
	}));
	return createStore<State>()(persist(() => initialState, { name, storage, version: 1 }));
}
