import type { sharing as english } from "../en/sharing";

export const sharing: typeof english = {
	preparing_one: "Préparation du partage…",
	preparing_other: "Préparation : {{position, number}} sur {{count, number}}…",
	errors: {
		damaged: "« {{name}} » ne peut pas être partagé : une page est manquante ou endommagée.",
		severalDamaged:
			"{{damagedCount, number}} documents, dont « {{name}} », ne peuvent pas être partagés : des pages sont manquantes ou endommagées.",
		tooMany: "Vous pouvez partager jusqu’à {{maxCount, number}} documents à la fois.",
	},
};
