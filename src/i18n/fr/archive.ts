import type { archive as english } from "../en/archive";

export const archive: typeof english = {
	restore: {
		intro:
			"Choisissez une sauvegarde à comparer avec ce téléphone. Rien ne change sans votre accord.",
		connectDetail: "Voir les sauvegardes de votre compte",
		fileTitle: "Fichier de sauvegarde",
		backToList: "Retour aux sauvegardes",
		pickFile: "Choisir un fichier",
		pickFileDetail: "Un zip créé par Leafkeep",
		waitForBackup: "Vous pourrez restaurer quand elle sera terminée.",
		running: {
			backup: "Une sauvegarde est en cours",
			restore: "Restauration de vos documents",
			fileInspection: "Ouverture du fichier",
		},
		runningDetail:
			"Laissez Leafkeep ouvert. Rien n’est remplacé sur ce téléphone avant la vérification de chaque fichier.",
	},
	compare: {
		title: "Restaurer cette sauvegarde",
		onlyInBackup: "Seulement dans la sauvegarde ({{count, number}})",
		onlyOnPhone: "Seulement sur ce téléphone ({{count, number}})",
		different: "Différents ({{count, number}})",
		lacking: "Manquants dans la sauvegarde ({{count, number}})",
		showAll: "Afficher les {{count, number}}",
		identical_one: "{{count, number}} document est identique des deux côtés.",
		identical_other: "{{count, number}} documents sont identiques des deux côtés.",
		willAdd_zero: "Ce téléphone a déjà tous les documents de cette sauvegarde.",
		willAdd_one: "L’ajout récupère {{count, number}} document, sans rien supprimer ni écraser.",
		willAdd_other: "L’ajout récupère {{count, number}} documents, sans rien supprimer ni écraser.",
		differences: {
			pages:
				"Les pages diffèrent : {{inBackup}} dans la sauvegarde, {{onPhone}} ici. L’ajout garde les deux versions.",
			damage: "Une page est endommagée sur ce téléphone. L’ajout récupère la copie sauvegardée.",
			name: "Mêmes pages, sous le nom « {{onPhone}} » sur ce téléphone",
			location: "Mêmes pages, dans {{onPhone}} sur ce téléphone",
			date: "Mêmes pages, avec une autre date sur ce téléphone",
		},
		add: "Ajouter ce qui manque",
		choose: "Choisir des documents",
		replace: "Tout remplacer",
	},
	choose: {
		search: "Rechercher dans la sauvegarde",
		noMatch: "Aucun document ne correspond.",
		add_zero: "Ajouter des documents",
		add_one: "Ajouter {{count, number}} document",
		add_other: "Ajouter {{count, number}} documents",
	},
	replace: {
		title: "Tout remplacer ?",
		loses_zero:
			"Les catégories, dossiers, noms et dates de ce téléphone deviennent ceux de la sauvegarde. Aucun document n’est perdu.",
		loses_one:
			"Cela supprime {{count, number}} document absent de la sauvegarde, ou dont les pages y diffèrent. Cette action est irréversible.",
		loses_other:
			"Cela supprime {{count, number}} documents absents de la sauvegarde, ou dont les pages y diffèrent. Cette action est irréversible.",
		keeps: "Votre code, vos réglages et vos numérisations non enregistrées sont conservés.",
		keepsWithoutCode:
			"Vos réglages et vos numérisations non enregistrées sont conservés. Une sauvegarde ne contient pas de code secret : vous pouvez en définir un dans les réglages.",
		backUpFirst: "Sauvegarder d’abord",
		backedUp:
			"Ce téléphone est sauvegardé dans Drive, et cette sauvegarde reste jusqu’à ce que vous la supprimiez.",
		handedOver:
			"Le fichier de sauvegarde a été transmis. Vérifiez qu’il est enregistré avant de continuer.",
	},
	gaps: {
		title: "Il manque des pages à cette sauvegarde",
		afterwardsTitle: "Restauration terminée, mais il manque des pages",
		omissions_one: "{{count, number}} document est incomplet ou absent.",
		omissions_other: "{{count, number}} documents sont incomplets ou absents.",
		earlierPoint:
			"L’un de ses fichiers est endommagé. Elle contient vos documents à cette date : {{time}}.",
		fullArchiveMissing:
			"Elle ne contient que des modifications. La sauvegarde complète correspondante est absente ou endommagée.",
		pickTogether: "Choisissez ensemble le fichier docs-backup et ses fichiers docs-changes.",
		advice: "Une autre sauvegarde contient peut-être ce qui manque.",
		wholeDocument: "Document entier manquant",
		pages_one: "{{count, number}} page manquante",
		pages_other: "{{count, number}} pages manquantes",
	},
	encryption: {
		switch: "Chiffrer les sauvegardes",
		onDetail: "Dans Drive comme en fichier, seule votre clé de récupération les ouvre",
		offDetail: "Sinon, quiconque obtient une sauvegarde peut la lire",
		key: "Clé de récupération",
		showKey: "Afficher la clé de récupération",
		saveTitle: "Notez votre clé de récupération",
		warning:
			"Un nouveau téléphone aura besoin de cette clé pour ouvrir vos sauvegardes. Si vous la perdez, personne ne pourra la retrouver ni les ouvrir, pas même Leafkeep.",
		copy: "Copier",
		copied: "Clé de récupération copiée",
		saved: "J’ai conservé cette clé ailleurs que sur ce téléphone",
		turnOn: "Activer",
		turnOffTitle: "Ne plus chiffrer les sauvegardes ?",
		turnOffMessage:
			"Quiconque obtiendra une nouvelle sauvegarde pourra la lire. Gardez votre clé de récupération : les sauvegardes précédentes en ont toujours besoin.",
		turnOff: "Désactiver",
		promptTitle: "Cette sauvegarde est chiffrée",
		promptMessage: "Saisissez la clé de récupération notée lors de l’activation du chiffrement.",
		promptHint: "Les majuscules, espaces et tirets sont sans importance.",
		promptAdopts: "Ce téléphone chiffrera ensuite ses propres sauvegardes avec la même clé.",
		open: "Continuer",
	},
	errors: {
		tooManyPages:
			"Cette bibliothèque a trop de pages pour une sauvegarde, qui en contient environ 500 000. Aucune sauvegarde n’a été faite.",
		libraryChanged:
			"Vos documents ou la sauvegarde ont changé depuis la comparaison, donc rien n’a été remplacé. Vérifiez-la de nouveau.",
		keyRequired: "Cette sauvegarde est chiffrée et demande sa clé de récupération.",
		keyMistyped: "Cette clé est erronée ou incomplète. Vérifiez chacun de ses 32 caractères.",
		keyWrong: "Cette clé de récupération n’est pas celle de cette sauvegarde.",
		keyLost:
			"Ce téléphone n’a plus votre clé de récupération. Désactivez puis réactivez le chiffrement pour en créer une autre.",
		tooNew: "Mettez à jour l’application pour restaurer cette sauvegarde.",
		notABackup: "Ce fichier n’est pas une sauvegarde Leafkeep.",
		damaged: "Cette sauvegarde est endommagée ou incomplète.",
		unsupported:
			"Ce fichier zip utilise un mot de passe ou une compression que Leafkeep ne prend pas en charge. Décompressez-le sur un ordinateur, puis recompressez-le avec les réglages par défaut.",
		notEnoughStorage:
			"Espace de stockage insuffisant. Il faut {{required}} d’espace libre. Libérez {{missing}}, puis réessayez.",
		storageFailed:
			"Impossible de lire ou d’écrire un fichier. Vos documents sont inchangés. Réessayez.",
		cancelled: "Opération annulée.",
	},
};
