import type { text as english } from "../en/text";

export const text: typeof english = {
	suggestion: {
		use: "Utiliser la suggestion : {{suggestion}}",
		hint: "Utiliser la suggestion",
		reading: "Lecture de la page…",
	},
	search: {
		showAll: "Afficher les {{totalCount, number}}",
		placeholderIn: "Dans {{name}}",
		locations: "Dossiers et catégories",
		pageText: "Dans le texte des pages",
		approximate: "Aucun résultat exact. Ceux-ci diffèrent d’une lettre.",
		unreadPages_one: "{{count, number}} page n’a pas encore été lue.",
		unreadPages_other: "{{count, number}} pages n’ont pas encore été lues.",
		page: "p. {{pageNumber, number}}",
	},
	find: {
		label: "Rechercher dans le document",
		placeholder: "Rechercher",
		close: "OK",
		previous: "Résultat précédent",
		next: "Résultat suivant",
		position: "{{matchNumber, number}} sur {{matchCount, number}} · page {{pageNumber, number}}",
		noMatch: "Aucun résultat",
	},
	copy: {
		label: "Copier le texte",
		done: "Texte copié",
		noText: "Aucun texte n’a été trouvé dans ce document.",
	},
	reading: "Lecture des pages…",
	switchedOff: "Activez d’abord « Lire les pages » dans les réglages.",
	settings: {
		title: "Texte des pages",
		label: "Lire les pages",
		detail:
			"Pour la recherche, les suggestions et le texte des PDF. Les pages sont lues sur ce téléphone.",
		progress: "Pages lues : {{readCount, number}} sur {{totalCount, number}}",
		done_one: "{{count, number}} page lue.",
		done_other: "{{count, number}} pages lues.",
		failed_one: "{{count, number}} page n’a pas pu être lue.",
		failed_other: "{{count, number}} pages n’ont pas pu être lues.",
		confirmTitle: "Ne plus lire les pages ?",
		confirmMessage:
			"Le texte lu est supprimé de ce téléphone, et la recherche ne trouve plus que les noms. Vos documents et vos sauvegardes existantes ne changent pas.",
		confirm: "Désactiver",
	},
};
