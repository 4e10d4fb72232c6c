export const settings = {
	title: "Settings",
	storageUsed: "Storage used",
	unsavedStorage: "Unsaved scans and imports",
	otherStorage: "Thumbnails, index and temporary copies",
	general: "General",
	theme: "Theme",
	themes: { system: "Same as phone", light: "Light", dark: "Dark" },
	language: "Language",
	systemLanguage: "Same as phone",
	about: {
		title: "About",
		version: "Version {{version}}",
		privacyTitle: "Your privacy",
		privacy:
			"Your documents are stored on this phone, and Leafkeep needs no account. A document leaves the phone only when you share it or back it up. Crash reports hold no names and no pages, and you can turn them off in Settings.",
		licenses: "Open-source licenses",
	},
};
