import type { PredefinedKey } from "../../library/predefinedCategories";
import { createWordPattern } from "./segments";

const MIN_KEYWORD_COUNT = 2;
// Bills come from every field, so a field's own words outweigh theirs.
const PAYMENTS_WEIGHT = 0.5;

/** Folded English and French words. A dot stands for a space, a hyphen or an apostrophe. */
const KEYWORDS: Record<Exclude<PredefinedKey, "other">, string> = {
	education: `academic baccalaureat bachelor campus college cours course degree diplom[ae] ecole
		eleve enseignant etudiante? exam examen faculty? grades homework lecture lesson lycee professor
		professeur scolaire scolarite school semest(er|re) student syllabus teacher transcript tuition
		universit[ey]`,
	business: `agenda agreement board.of.directors bon.de.commande bon.pour.accord clause confidential
		confidentialite contrac?t contractor deliverables devis employee employer employeur employment
		meeting ordre.du.jour parties prestataire proposal purchase.order quotation reunion salarie
		shareholders soussignes statuts`,
	payments: `a.payer amount.due bill caisse cash cashier change.due especes facture gst invoice
		montant paid paiement payment qty quittance receipt recu sous.total sub.?total total ttc tva vat`,
	financial: `assurance bail bailleur bancaire bank banque bulletin.de.(paie|salaire)
		(closing|opening).balance deposit dividend epargne fiscal impots? income insurance interest
		interets investment landlord lease loan locataire loyer mortgage net.pay overdraft payslip
		pension premium releve.de.compte rent retraite revenus salaire salary savings solde sort.code
		tax.return taxable tenant withdrawals?`,
	medical: `allerg(y|ies?) blood clini(c|que) comprimes? consultation dental dentiste? diagnos(is|tic)
		docteur doctor dos(e|age) dr hos?pital laborato(ry|ire) maladie medecin medicale? medicaments?
		medication mg ordonnance patiente? pharmac(y|ie) physician posologie prescription radiolog(y|ie)
		referral sante soins symptome?s tablets traitement treatment vaccin(e|ation)?`,
	travel: `aeroport airlines? airport airways arrival arrivee bagages? baggage billet boarding
		booking check.in check.out depart departure embarquement flight gare gate hotel itinera(ry|ire)
		nights nuits passager passenger platform reservation seat sejour siege train vol voyageur?`,
	identity: `acte.de.naissance birth.certificate carte.nationale citizenship date.de.naissance
		date.of.birth driv(er(.s)?|ing).licen[cs]e etat.civil given.names identit[ey] lieu.de.naissance
		nationalit[ey] passe?port permis.de.conduire place.of.birth prenoms? residence.permit sexe?
		surname titre.de.sejour`,
};

const CATEGORIES = Object.entries(KEYWORDS).map(([key, keywords]) => ({
	key: key as PredefinedKey,
	pattern: createWordPattern(keywords, "g"),
	weight: key === "payments" ? PAYMENTS_WEIGHT : 1,
}));

/** Returns the predefined category whose typical words clearly lead in the folded `text`. */
export function findTypicalCategory(text: string): PredefinedKey | null {
	const [best, secondBest] = CATEGORIES.map(({ key, pattern, weight }) => {
		const keywordCount = new Set(text.match(pattern)).size;
		return { key, score: keywordCount >= MIN_KEYWORD_COUNT ? keywordCount * weight : 0 };
	}).sort((first, second) => second.score - first.score);
	return best.score > secondBest.score ? best.key : null;
}
