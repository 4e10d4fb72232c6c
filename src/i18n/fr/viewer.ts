import type { viewer as english } from "../en/viewer";

export const viewer: typeof english = {
	editPages: "Modifier les pages",
	menu: {
		title: "Plus d’actions",
		allPages: "Toutes les pages",
		split: "Diviser",
	},
	page: "Page {{pageNumber, number}}",
	pagePosition: "Page {{pageNumber, number}} sur {{pageCount, number}}",
	goToPage: "Aller à la page {{pageNumber, number}}",
	cannotShowPage: "Impossible d’afficher cette page",
	cannotShowPdf: "Impossible d’afficher ce PDF",
	openElsewhere: "Partagez le document pour l’ouvrir dans une autre application.",
	damagedPage: "Cette page est manquante ou endommagée.",
	damagedFile: "Ce fichier est manquant ou endommagé.",
	damageAdvice:
		"Vos autres documents ne sont pas concernés. Numérisez ou importez de nouveau celui-ci, ou restaurez une sauvegarde.",
	password: {
		title: "Ce PDF demande un mot de passe",
		label: "Mot de passe",
		submit: "Ouvrir",
		wrong: "Mot de passe incorrect. Réessayez.",
	},
	info: {
		title: "Infos",
		location: "Emplacement",
		type: "Type",
		pages: "Pages",
		dimensions: "Dimensions",
		size: "Taille",
		created: "Création",
		modified: "Modification",
		source: "Origine",
		sources: { scan: "Numérisé", import: "Importé" },
	},
};
