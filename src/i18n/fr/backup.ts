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
				"Les sauvegardes vont dans un dossier Leafkeep de votre Drive. Chaque téléphone garde ses trois dernières.",
			transit:
				"Elles transitent par notre serveur sans y être enregistrées. Sans chiffrement, ce sont de simples zips.",
			access: "Leafkeep ne voit pas vos autres fichiers Drive.",
		},
		connectedAs: "Compte : {{email}}",
		disconnect: "Déconnecter",
		disconnectDetail: "Vos sauvegardes restent dans votre Drive",
		disconnected: "Google Drive déconnecté",
	},
	automatic: {
		label: "Sauvegarde automatique",
		detail: "Après chaque modification, quand l’app est ouverte",
		wifiDetail: "Après chaque modification, en Wi-Fi, quand l’app est ouverte",
		mobileData: "Utiliser les données mobiles",
		mobileDataDetail: "Pour les sauvegardes automatiques sans Wi-Fi",
		running: "Sauvegarde en cours",
		waitingForWifi: "La sauvegarde automatique attend le Wi-Fi.",
		question: "Activer la sauvegarde automatique ?",
		questionDetail:
			"Jusqu’ici, Leafkeep ne sauvegardait qu’à votre demande. Il peut désormais envoyer chaque modification à votre Drive, en Wi-Fi, quand il est ouvert.",
		accept: "Activer",
		decline: "Non merci",
	},
	reminder: {
		setUp: "Configurer la sauvegarde",
		offer: "Votre Drive contient une sauvegarde.",
		dismiss: "Ignorer",
	},
	list: {
		thisPhone: "{{phoneName}} (ce téléphone)",
		unnamedPhone: "Téléphone sans nom",
		encrypted: "Chiffrée",
		kept: "Gardée",
		lacksPages_one: "Il manque des pages de {{count, number}} document",
		lacksPages_other: "Il manque des pages de {{count, number}} documents",
		lostSource: "Des pages peuvent manquer : une partie est absente ou endommagée",
		showEarlier_one: "Afficher {{count, number}} version antérieure",
		showEarlier_other: "Afficher {{count, number}} versions antérieures",
		hideEarlier_one: "Masquer la version antérieure",
		hideEarlier_other: "Masquer les versions antérieures",
		moreActions: "Plus d’actions pour {{time}}",
		keepDetail: "Leafkeep ne retire jamais de lui-même une sauvegarde gardée",
		stopKeeping: "Ne plus garder",
		stopKeepingDetail: "Les prochaines sauvegardes de son téléphone pourront la remplacer",
		nowKept: "Sauvegarde gardée",
		noLongerKept: "La sauvegarde n’est plus gardée",
		deleteTitle: "Supprimer cette sauvegarde ?",
		deleteMessage_zero:
			"Elle va dans la corbeille de Drive, puis est supprimée définitivement après 30 jours.",
		deleteMessage_one:
			"Elle va dans la corbeille de Drive avec sa version antérieure, puis est supprimée définitivement après 30 jours.",
		deleteMessage_other:
			"Elle va dans la corbeille de Drive avec ses {{count, number}} versions antérieures, puis est supprimée définitivement après 30 jours.",
		trashed: "Sauvegarde placée dans la corbeille de Drive",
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
		changedSinceFile: "Modifications depuis le dernier fichier de sauvegarde",
		unchangedSinceFile: "Rien n’a changé depuis votre dernier fichier de sauvegarde.",
		unchanged: "Rien n’a changé. Votre dernière sauvegarde est toujours dans Drive.",
		partMissing: "Une partie de la sauvegarde manque dans Drive",
		unprotected_one: "{{count, number}} document n’est dans aucune sauvegarde.",
		unprotected_other: "{{count, number}} documents ne sont dans aucune sauvegarde.",
		onlyInFile_one:
			"{{count, number}} document est dans un fichier de sauvegarde, mais pas dans Drive.",
		onlyInFile_other:
			"{{count, number}} documents sont dans un fichier de sauvegarde, mais pas dans Drive.",
		unverified: "Leafkeep ne peut pas vérifier pour l’instant qu’elle est toujours dans Drive.",
		libraryUnchanged: "Rien n’a été modifié sur ce téléphone.",
		incomplete_one: "Sauvegarde terminée, mais {{count, number}} document est incomplet",
		incomplete_other: "Sauvegarde terminée, mais {{count, number}} documents sont incomplets",
		lastBackup: "Dernière sauvegarde : {{time}}",
	},
	progress: {
		preparing: "Préparation…",
		packing: "Archivage : {{processed}} sur {{total}}",
		uploading: "Envoi : {{processed}} sur {{total}}",
		pruning: "Finalisation…",
		downloading: "Téléchargement : {{processed}} sur {{total}}",
		copying: "Lecture : {{processed}} sur {{total}}",
		unpacking: "Extraction : {{processed}} sur {{total}}",
		keepOpen: "Laissez Leafkeep ouvert. Vous pouvez continuer à l’utiliser.",
	},
	file: {
		save: "Enregistrer un fichier de sauvegarde",
		saveDetail: "Un zip à garder où vous voulez",
		lastFile: "Dernier fichier : {{time}}",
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
		otherLibrary_one:
			"Leafkeep garde normalement les trois dernières, mais celle-ci contient peut-être des documents que ce téléphone n’a plus.",
		otherLibrary_other:
			"Leafkeep garde normalement les trois dernières, mais celles-ci contiennent peut-être des documents que ce téléphone n’a plus.",
		consequence:
			"Une sauvegarde gardée reste jusqu’à ce que vous la supprimiez. Supprimée, elle reste 30 jours dans la corbeille de Drive.",
		keep: "Garder",
		trashed_one:
			"Une ancienne sauvegarde, seule à contenir certaines pages, est dans la corbeille de Drive pour 30 jours.",
		trashed_other:
			"{{count, number}} anciennes sauvegardes, seules à contenir certaines pages, sont dans la corbeille de Drive pour 30 jours.",
	},
	plain: {
		title_one: "Supprimer la sauvegarde non chiffrée ?",
		title_other: "Supprimer les sauvegardes non chiffrées ?",
		message_one:
			"Votre nouvelle sauvegarde est chiffrée. Cette sauvegarde antérieure de ce téléphone reste lisible sans la clé.",
		message_other:
			"Votre nouvelle sauvegarde est chiffrée. Ces sauvegardes antérieures de ce téléphone restent lisibles sans la clé.",
		consequence:
			"Celle qui contient des pages absentes des sauvegardes chiffrées va dans la corbeille de Drive pour 30 jours. Les autres sont supprimées définitivement.",
		deleted: "Suppression effectuée dans Drive",
		trashed_one:
			"{{count, number}} sauvegarde non chiffrée est dans la corbeille de Drive. Videz-la pour la retirer dès maintenant.",
		trashed_other:
			"{{count, number}} sauvegardes non chiffrées sont dans la corbeille de Drive. Videz-la pour les retirer dès maintenant.",
	},
	restore: {
		loading: "Recherche des sauvegardes…",
		empty: "Aucune sauvegarde dans ce Drive",
		emptyDetail: "Elles sont peut-être dans un autre compte Google.",
		switchAccount: "Changer de compte",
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
		encryptedBackupMissing:
			"La sauvegarde chiffrée n’est plus dans votre Drive. Rien n’a été supprimé.",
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
