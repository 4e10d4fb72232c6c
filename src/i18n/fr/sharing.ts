import type { sharing as english } from "../en/sharing";

export const sharing: typeof english = {
	preparing_one: "Préparation du partage…",
	preparing_other: "Préparation : {{position, number}} sur {{count, number}}…",
	recognizing: "Lecture du texte : page {{position, number}} sur {{count, number}}…",
	skip: "Passer",
	shareAs: {
		title: "Exporter",
		format: "Format",
		pdf: "PDF",
		pictures: "Images",
		grouping: "Fichiers",
		oneFile: "Un fichier",
		separateFiles: "Fichiers séparés",
		pages: "Pages",
		allPages: "Toutes les pages",
		somePages_one: "{{count, number}} page sur {{totalCount, number}}",
		somePages_other: "{{count, number}} pages sur {{totalCount, number}}",
		selectAll: "Tout cocher",
		deselectAll: "Tout décocher",
		size: "Taille",
		fullSize: "Taille d’origine",
		limit: "Moins de {{megabytes}} Mo",
		pdfSummary_one: "{{count, number}} PDF, {{size}}",
		pdfSummary_other: "{{count, number}} PDF, {{size}} en tout",
		picturesSummary_one: "{{count, number}} image, {{size}}",
		picturesSummary_other: "{{count, number}} images, {{size}} en tout",
		cannotFit: "À cette taille, ces pages seraient illisibles. Le minimum est de {{size}}.",
		enterPassword: "Saisir le mot de passe",
	},
	errors: {
		tooManyPictures: "Vous pouvez partager jusqu’à {{maxCount, number}} images à la fois.",
		damaged: "« {{name}} » ne peut pas être partagé : une page est manquante ou endommagée.",
		severalDamaged:
			"{{damagedCount, number}} documents, dont « {{name}} », ne peuvent pas être partagés : des pages sont manquantes ou endommagées.",
		tooMany: "Vous pouvez partager jusqu’à {{maxCount, number}} documents à la fois.",
	},
};
