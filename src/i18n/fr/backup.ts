import type { backup as english } from "../en/backup";

export const backup: typeof english = {
	title: "Sauvegarde",
	backUpNow: "Sauvegarder",
	summary: "{{documents}} · {{size}}",
	drive: {
		title: "Google Drive",
		connect: "Connecter Google Drive",
		connectDetail: "Gratuit et facultatif",
		reconnect: "Reconnecter Google Drive",
		continue: "Continuer",
		explanation: {
			storage:
				"Les sauvegardes vont dans un dossier Leafkeep de votre Drive. Les trois dernières sont conservées.",
			transit:
				"Une sauvegarde est un simple zip, non chiffré. Elle transite par notre serveur, sans y être enregistrée, jusqu’à votre Drive.",
			access: "Leafkeep ne voit pas vos autres fichiers Drive et ne sauvegarde qu’à votre demande.",
		},
		connectedAs: "Compte : {{email}}",
		disconnect: "Déconnecter",
		disconnectDetail: "Vos sauvegardes restent dans votre Drive",
		disconnected: "Google Drive déconnecté",
	},
	status: {
		complete: { backup: "Sauvegarde terminée", restore: "Restauration terminée" },
		failed: { backup: "Échec de la sauvegarde", restore: "Échec de la restauration" },
		none: "Pas encore de sauvegarde",
		noneDetail:
			"Vos documents n’existent que sur ce téléphone. Les sauvegardes du téléphone ne les incluent pas.",
		fileOnly: "Aucune sauvegarde Drive",
		fileOnlyDetail:
			"En dehors de vos fichiers de sauvegarde, vos documents n’existent que sur ce téléphone.",
		changed: "Modifications depuis la dernière sauvegarde",
		changedDetail: "Vos dernières modifications n’existent que sur ce téléphone.",
		incomplete_one: "Sauvegarde terminée, mais {{count, number}} document est incomplet",
		incomplete_other: "Sauvegarde terminée, mais {{count, number}} documents sont incomplets",
		lastBackup: "Dernière sauvegarde : {{time}}",
	},
	progress: {
		preparing: "Préparation…",
		checking: "Vérification : {{processed}} sur {{total}}",
		packing: "Archivage : {{processed}} sur {{total}}",
		uploading: "Envoi : {{processed}} sur {{total}}",
		pruning: "Finalisation…",
		downloading: "Téléchargement : {{processed}} sur {{total}}",
		copying: "Lecture : {{processed}} sur {{total}}",
		unpacking: "Extraction : {{processed}} sur {{total}}",
		keepOpen: "Laissez Leafkeep ouvert. Vous pouvez continuer à l’utiliser.",
	},
	file: {
		title: "Fichier de sauvegarde",
		save: "Enregistrer un fichier de sauvegarde",
		saveDetail: "Un zip à garder où vous voulez",
		lastFile: "Dernier fichier : {{time}}",
		pick: "Choisir un fichier",
		pickDetail: "Un zip créé par Leafkeep",
	},
	offer: {
		title: "Ce Drive contient une sauvegarde",
		message: "Voulez-vous récupérer ces documents sur ce téléphone ?",
		decline: "Plus tard",
	},
	omissions: {
		title: "Des pages n’ont pas été sauvegardées",
		message:
			"Elles sont absentes ou endommagées sur ce téléphone. Tout le reste est sauvegardé. Une sauvegarde plus ancienne les contient peut-être encore.",
		wholeDocument: "Document entier",
		more_one: "et {{count, number}} autre document",
		more_other: "et {{count, number}} autres documents",
	},
	pruning: {
		title_one: "Garder cette ancienne sauvegarde ?",
		title_other: "Garder ces anciennes sauvegardes ?",
		moreDocuments_one:
			"Leafkeep garde normalement les trois dernières, mais celle-ci contient bien plus de documents.",
		moreDocuments_other:
			"Leafkeep garde normalement les trois dernières, mais celles-ci contiennent bien plus de documents.",
		omissions_one:
			"Leafkeep garde normalement les trois dernières, mais celle-ci contient peut-être les pages manquantes.",
		omissions_other:
			"Leafkeep garde normalement les trois dernières, mais celles-ci contiennent peut-être les pages manquantes.",
		consequence:
			"Une sauvegarde gardée reste dans Drive jusqu’à ce que vous l’en retiriez. La suppression est définitive.",
		keep: "Garder",
	},
	restore: {
		intro: "Choisissez la sauvegarde à restaurer. Rien ne change sans votre accord.",
		connectDetail: "Voir les sauvegardes de votre compte",
		loading: "Recherche des sauvegardes…",
		empty: "Aucune sauvegarde dans ce Drive",
		emptyDetail: "Elles sont peut-être dans un autre compte Google.",
		switchAccount: "Changer de compte",
		waitForBackup: "Vous pourrez restaurer quand elle sera terminée.",
		confirmTitle: "Restaurer cette sauvegarde ?",
		replaces_zero:
			"Elle remplace les catégories et les dossiers de ce téléphone, qui ne contiennent aucun document.",
		replaces_one:
			"Elle remplace {{count, number}} document ainsi que les catégories et les dossiers de ce téléphone. Cette action est irréversible.",
		replaces_other:
			"Elle remplace les {{count, number}} documents, les catégories et les dossiers de ce téléphone. Cette action est irréversible.",
		keeps: "Votre code, vos réglages et vos numérisations non enregistrées sont conservés.",
		keepsWithoutCode:
			"Vos réglages et vos numérisations non enregistrées sont conservés. Une sauvegarde ne contient pas de code secret : vous pouvez en définir un dans les réglages.",
		confirm: "Tout remplacer",
		running: {
			backup: "Une sauvegarde est en cours",
			restore: "Restauration de vos documents",
			fileInspection: "Ouverture du fichier",
		},
		runningDetail:
			"Laissez Leafkeep ouvert. Rien n’est remplacé sur ce téléphone avant la vérification de chaque fichier.",
	},
	errors: {
		noConnection: "Pas de connexion, réessayez plus tard",
		timeout: "Le transfert est bloqué depuis 60 secondes. Vérifiez votre connexion et réessayez.",
		reconnectRequired: "Leafkeep n’a plus accès à votre Drive. Reconnectez-le pour continuer.",
		blockedByAdmin:
			"L’administrateur de votre organisation n’autorise pas Leafkeep à utiliser ce compte Google. Contactez-le ou changez de compte.",
		driveUnavailable: "Google Drive ne répond pas pour le moment. Réessayez plus tard.",
		rateLimited: "Trop de demandes ont été envoyées à Google Drive. Réessayez plus tard.",
		driveFull: "Votre Google Drive est plein. Libérez-y de l’espace et réessayez.",
		tooLarge: "Une sauvegarde Drive est limitée à 15 Go. Enregistrez plutôt un fichier.",
		uploadDamaged: "La sauvegarde a été endommagée pendant l’envoi. Réessayez.",
		backupNotFound: "Cette sauvegarde n’est plus dans votre Drive.",
		serverError: "Le service de sauvegarde ne fonctionne pas pour le moment. Réessayez plus tard.",
		interrupted: "Leafkeep a été fermé avant la fin.",
		notSetUp: "La sauvegarde Drive n’est pas configurée dans cette version de l’application.",
		notConnected: "Connectez d’abord Google Drive.",
		connectFailed: "Google Drive n’a pas été connecté. Réessayez.",
		driveScopeDenied: "Leafkeep doit accéder à Drive. Recommencez en cochant la case Drive.",
		emptyLibrary: "Il n’y a pas encore de document à sauvegarder.",
		nothingReadable: "Aucun de vos documents n’est lisible. Aucune sauvegarde n’a été faite.",
		fileUnreadable: "Ce fichier est illisible. Téléchargez-le sur le téléphone et réessayez.",
		busy: "Une sauvegarde ou une restauration est déjà en cours.",
		cancelled: "Annulé",
	},
};
