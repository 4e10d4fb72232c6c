import type { pdf as english } from "../en/pdf";

export const pdf: typeof english = {
	cannotOpen: "Impossible d’ouvrir les pages",
	phases: {
		opening: "Ouverture du PDF",
		recognizing: "Lecture du texte",
		preparing: "Préparation des pages",
		shrinking: "Réduction des images",
		writing: "Écriture des pages",
		saving: "Enregistrement",
	},
	notes: {
		noPassword: "Le résultat n’aura pas de mot de passe.",
		noSignature:
			"Le résultat ne sera pas signé numériquement. L’original signé est toujours conservé.",
		editedCopy:
			"Ce PDF est signé numériquement. Pour ne pas invalider la signature, vos modifications iront dans une copie.",
	},
	combine: {
		title: "Fusionner",
		order: "Ordre",
		moveUp: "Monter {{name}}",
		moveDown: "Descendre {{name}}",
		reverse: "Inverser l’ordre",
		showMore: "Afficher la suite ({{count, number}})",
		nameSuffix: "fusionné",
		deleteOriginals: "Supprimer les originaux",
		deleteOriginalsDetail: "Ne garder que le document fusionné",
		pdfSummary: "Un PDF de {{count, number}} pages, environ {{size}}",
		imagesSummary: "Un document de {{count, number}} pages modifiables, {{size}}",
		running: "Fusion…",
		done: "{{count, number}} documents fusionnés",
	},
	split: {
		title: "Diviser",
		mode: "Façon de diviser",
		cuts: {
			label: "Couper",
			hint: "Touchez une page pour couper après elle.",
			summary_one: "{{count, number}} nouveau document",
			summary_other: "{{count, number}} nouveaux documents",
			action: "Diviser",
			running: "Division…",
		},
		pages: {
			label: "Copier des pages",
			hint: "Touchez les pages du nouveau document.",
			summary_one: "Un nouveau document de {{count, number}} page",
			summary_other: "Un nouveau document de {{count, number}} pages",
			action: "Copier",
			running: "Copie…",
		},
		cutAfter: "Couper après la page {{number}}",
		deleteOriginal: "Supprimer l’original",
		deleteOriginalDetail: "Ne garder que les parties",
		partSuffix_one: "page {{ranges}}",
		partSuffix_other: "pages {{ranges}}",
		done: "Divisé en {{count, number}} documents",
		copied_one: "{{count, number}} page copiée dans un nouveau document",
		copied_other: "{{count, number}} pages copiées dans un nouveau document",
	},
	edit: {
		title: "Modifier les pages",
		rotate: "Pivoter",
		remove: "Retirer",
		moveTo: "Choisir une position",
		moveToHint: "Touchez la nouvelle place de la page {{number}}.",
		pageRemoved: "Page {{number}} retirée",
		saveCopy: "Enregistrer une copie",
		copySuffix: "modifié",
		savedAsCopy: "Copie enregistrée. Le PDF signé est inchangé.",
		running: "Mise à jour…",
		discardTitle: "Abandonner ces modifications ?",
		discard: "Abandonner",
	},
	errors: {
		passwordRequired: "« {{name}} » demande son mot de passe.",
		damaged: "Une page de « {{name}} » est manquante ou endommagée.",
		unreadable:
			"« {{name}} » est un PDF défectueux ou spécialement protégé, dont les pages ne peuvent pas être modifiées. Il peut toujours être partagé tel quel.",
		malformedPage:
			"Une page d’un PDF est défectueuse et ne peut pas être copiée en entier. Rien n’a été modifié.",
		tooLarge:
			"Ces pages occupent ensemble {{megabytes, number}} Mo, et la limite est de {{maxMegabytes, number}} Mo. Choisissez-en moins.",
		changed: "Ce document a changé entre-temps. Rouvrez Modifier les pages.",
	},
};
