import type { settings as english } from "../en/settings";

export const settings: typeof english = {
	title: "Réglages",
	storageUsed: "Espace utilisé",
	unsavedStorage: "Numérisations et imports non enregistrés",
	otherStorage: "Miniatures, index et copies temporaires",
	general: "Général",
	theme: "Thème",
	themes: { system: "Celui du téléphone", light: "Clair", dark: "Sombre" },
	language: "Langue",
	systemLanguage: "Celle du téléphone",
	about: {
		title: "À propos",
		version: "Version {{version}}",
		privacyTitle: "Votre vie privée",
		privacy:
			"Vos documents sont stockés sur ce téléphone et Leafkeep ne demande aucun compte. Un document ne quitte le téléphone que si vous le partagez ou le sauvegardez. Les rapports de plantage ne contiennent ni noms ni pages, et vous pouvez les désactiver dans les réglages.",
		licenses: "Licences open source",
	},
};
