import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "../createPersistedStore";

export type TextSettingsStore = StoreApi<{ isEnabled: boolean }>;

export function createTextSettingsStore(keyValueStore: KeyValueStore): TextSettingsStore {
	return createPersistedStore<{ isEnabled: boolean }>(keyValueStore, "text", { isEnabled: true });
}
