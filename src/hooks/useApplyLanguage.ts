import { useLocales } from "expo-localization";
import { changeLanguage } from "i18next";
import { useLayoutEffect } from "react";
import { useStore } from "zustand";
import { RESOURCES } from "@/i18n/resources";
import type { PreferencesStore } from "@/services/preferencesStore";

/** Applies the chosen language, with the phone's region for dates and numbers where it has one. */
export function useApplyLanguage(preferences: PreferencesStore): void {
	const language = useStore(preferences, (state) => state.language);
	const candidates = language === "system" ? Object.keys(RESOURCES) : [language];
	const phoneLocale = useLocales().find(({ languageCode }) =>
		candidates.includes(languageCode ?? ""),
	);
	const languageTag = phoneLocale?.languageTag ?? candidates[0];
	useLayoutEffect(() => {
		void changeLanguage(languageTag);
	}, [languageTag]);
}
