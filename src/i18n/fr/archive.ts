import type { archive as english } from "../en/archive";

export const archive: typeof english = {
	errors: {
		tooNew: "Mettez à jour l’application pour restaurer cette sauvegarde.",
		notABackup:
			"Ce fichier n’est pas une sauvegarde Leafkeep. Rien n’a été modifié sur ce téléphone.",
		damaged:
			"Cette sauvegarde est endommagée ou incomplète. Rien n’a été modifié sur ce téléphone.",
		unsupported:
			"Ce fichier zip utilise un mot de passe ou une compression que Leafkeep ne prend pas en charge. Décompressez-le sur un ordinateur, puis recompressez-le avec les réglages par défaut.",
		notEnoughStorage:
			"Espace de stockage insuffisant. Il faut {{required}} d’espace libre. Libérez {{missing}}, puis réessayez.",
		storageFailed:
			"Impossible de lire ou d’écrire un fichier. Vos documents sont inchangés. Réessayez.",
		cancelled: "Opération annulée.",
	},
};
