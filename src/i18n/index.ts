// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { RESOURCES } from "./resources";

void i18next.use(initReactI18next).init({
	resources: RESOURCES,
	lng: "en",
	fallbackLng: "en",
	initAsync: false,
	// React Native renders strings as text, so HTML escaping would corrupt names.
	interpolation: { escapeValue: false },
});
