import type { importing as english } from "../en/importing";

export const importing: typeof english = {
	title: "Importer",
	saveTitle_one: "Enregistrer le document",
	saveTitle_other: "Enregistrer {{count, number}} fichiers",
	reading: "Lecture du fichier {{position, number}} sur {{total, number}}",
	saving: "Enregistrement {{position, number}} sur {{total, number}}",
	nameOf: "Nom de {{fileName}}",
	remove: "Retirer {{fileName}}",
	destinationOf: "Où enregistrer {{fileName}}",
	useCommonDestination: "Comme les autres fichiers",
	checkNames: "Vérifiez les noms signalés en rouge.",
	rejected_one: "{{count, number}} fichier ne peut pas être importé",
	rejected_other: "{{count, number}} fichiers ne peuvent pas être importés",
	leave: {
		title: "Quitter sans enregistrer ?",
		message: "Ces fichiers ne seront pas ajoutés à Leafkeep. Les originaux restent à leur place.",
		confirm: "Quitter",
	},
	errors: {
		tooLarge: "Fichier trop volumineux (50 Mo maximum).",
		empty: "Ce fichier est vide.",
		unsupported: "Ce fichier n’est pas au format PDF, JPEG, PNG ou HEIC.",
		damaged: "Ce fichier est endommagé et ne peut pas être ouvert.",
		unreadable: "Ce fichier n’a pas pu être lu. S’il est en ligne, téléchargez-le d’abord.",
	},
};
