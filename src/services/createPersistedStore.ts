import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";

/** Converts a stored state to the next version. Each migration declares its own input type. */
export type StoreMigration = (state: never) => object;

/**
 * Creates a store that loads from `keyValueStore` and writes to it synchronously in `setState`.
 * `migrations[n]` upgrades version n + 1 to n + 2. A new top-level field needs no migration,
 * because it takes its value from `initialState`.
 */
export function createPersistedStore<State extends object>(
	keyValueStore: KeyValueStore,
	name: string,
	initialState: State,
	migrations: readonly StoreMigration[] = [],
): StoreApi<State> {
	const storage = createJSONStorage<State>(() => ({
		getItem: (key) => keyValueStore.getString(key) ?? null,
		setItem: (key, value) => keyValueStore.set(key, value),
		removeItem: (key) => keyValueStore.remove(key),
	}));

	function migrate(storedState: unknown, storedVersion: number): State {
		let state = storedState;
		for (const migration of migrations.slice(storedVersion - 1)) state = migration(state as never);
		return state as State;
	}

	const version = migrations.length + 1;
	return createStore<State>()(persist(() => initialState, { name, storage, version, migrate }));
}
