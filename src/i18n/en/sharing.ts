export const sharing = {
	preparing_one: "Preparing to share…",
	preparing_other: "Preparing {{position, number}} of {{count, number}}…",
	errors: {
		damaged: "“{{name}}” can’t be shared: a page is missing or damaged.",
		severalDamaged:
			"{{damagedCount, number}} documents, including “{{name}}”, can’t be shared: pages are missing or damaged.",
		tooMany: "You can share up to {{maxCount, number}} documents at once.",
	},
};
