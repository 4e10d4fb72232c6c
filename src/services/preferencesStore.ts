import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import type { Language } from "@/i18n/resources";
import type { DocumentSort } from "@/services/library/types";
import type { PageLook, PageQuality } from "@/services/scan/imaging/types";
import type { ColorScheme } from "@/theme/palettes";
import { createPersistedStore } from "./createPersistedStore";

export interface Preferences {
	language: Language | "system";
	theme: ColorScheme | "system";
	documentSort: DocumentSort;
	documentLayout: "list" | "grid";
	scanMode: "page" | "stack" | "card";
	scanner: "system" | "builtIn";
	pageQuality: PageQuality;
	pageLook: PageLook;
	isMonitoringEnabled: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(keyValueStore: KeyValueStore): PreferencesStore {
	return createPersistedStore<Preferences>(keyValueStore, "preferences", {
		language: "system",
		theme: "system",
		documentSort: { field: "date", direction: "descending" },
		documentLayout: "list",
		scanMode: "page",
		scanner: "system",
		pageQuality: "standard",
		pageLook: "color",
		isMonitoringEnabled: true,
	});
}
