import { useStore } from "zustand";
import type { Preferences } from "@/services/preferencesStore";
import { useServices } from "./useServices";

export function usePreference<Key extends keyof Preferences>(
	key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
	const { preferences } = useServices();
	const value = useStore(preferences, (state) => state[key]);
	return [value, (newValue) => preferences.setState({ [key]: newValue })];
}
