import type { importing as english } from "../en/importing";

export const importing: typeof english = {
	title: "Importer",
	saveTitle_one: "Enregistrer le document",
	saveTitle_other: "Enregistrer {{count, number}} fichiers",
	copying: "Copie du fichier {{position, number}} sur {{total, number}}",
	reading: "Lecture du fichier {{position, number}} sur {{total, number}}",
	saving: "Enregistrement {{position, number}} sur {{total, number}}",
	savedTo: "Enregistré dans {{path}}",
	nameOf: "Nom de {{fileName}}",
	remove: "Retirer {{fileName}}",
	destinationOf: "Où enregistrer {{fileName}}",
	useCommonDestination: "Comme les autres fichiers",
	checkNames: "Vérifiez les noms signalés en rouge.",
	rejected_one: "{{count, number}} fichier ne peut pas être importé",
	rejected_other: "{{count, number}} fichiers ne peuvent pas être importés",
	inbox: {
		title: "Import non enregistré",
		files_one: "{{fileName}}",
		files_other: "{{count, number}} fichiers, dont {{fileName}}",
		resume: "Reprendre",
		discard: "Abandonner",
		discardTitle: "Abandonner cet import ?",
	},
	leave: {
		title: "Quitter sans enregistrer ?",
		message: "Ces fichiers ne seront pas ajoutés à Leafkeep. Les originaux restent à leur place.",
		confirm: "Quitter",
	},
	errors: {
		tooLarge: "Fichier trop volumineux (50 Mo maximum).",
		empty: "Ce fichier est vide.",
		unsupported: "Ce fichier n’est pas au format PDF, JPEG, PNG, HEIC ou WebP.",
		damaged: "Ce fichier est endommagé et ne peut pas être ouvert.",
		interrupted: "Leafkeep a été fermé avant l’arrivée de ce fichier. Ajoutez-le à nouveau.",
		ownFile:
			"L’autre app n’a pas envoyé un fichier que Leafkeep peut ouvrir. Utilisez plutôt Importer.",
		webAddress: "Ceci est un lien, pas un fichier. Téléchargez le fichier, puis partagez-le.",
		unreadable: "Ce fichier n’a pas pu être lu. S’il est en ligne, téléchargez-le d’abord.",
	},
};
