import { en } from "./en";
import { fr } from "./fr";

export const RESOURCES = { en: { translation: en }, fr: { translation: fr } };

export type Language = keyof typeof RESOURCES;

/** Each language in its own name. */
export const LANGUAGE_OPTIONS: Record<Language, { label: string }> = {
	en: { label: "English" },
	fr: { label: "Français" },
};

declare module "i18next" {
	interface CustomTypeOptions {
		resources: (typeof RESOURCES)["en"];
	}
}
