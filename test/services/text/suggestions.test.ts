import { describe, expect, test } from "vitest";
import { omitChosenFields } from "@/hooks/suggestions";
import { findDocumentDate } from "@/services/text/suggestions/findDocumentDate";
import { findTitle } from "@/services/text/suggestions/findTitle";
import { splitSegments } from "@/services/text/suggestions/segments";
import { layOutText } from "../../../dev/seed/generateText";
import { getLocation } from "../../support/library";
import { launchTextApp, saveAndRead, writeSource } from "./textContext";

const BODY = "this page goes on with a few more words in the usual size of type";

function segmentText(text) {
	return splitSegments(layOutText(`${text}\n${BODY}`));
}

async function suggest(app, text) {
	return app.text.suggestDetails(await writeSource(app, text));
}

test.each([
	["Page 1 of 2\nCustomer services\n# Acme Water", "Acme Water"],
	["# INVOICE\nNorthwind Traders Ltd\n4 Mill Road", "Northwind Traders"],
	["WELCOME TO CORNER SHOP\n12 High Street", "Corner Shop"],
	["24 HOUR FITNESS\n100 Main St\nSpringfield", "24 Hour Fitness"],
	["Mme Claire Martin\n3 rue des Lilas\n# BANQUE DE L’OUEST", "Banque de L’Ouest"],
	["# EDF\nVotre facture", "EDF"],
	["# Residential Lease\n# Agreement", "Residential Lease Agreement"],
	["# ~~ =\\ |;\nBlue Door Bakery\nTel 020 7946 0000", "Blue Door Bakery"],
	["# H & M\nOxford Street\nTel 020 7946 0000", "H & M"],
	["Hôtel Bellevue\n2 quai du Port, Marseille", "Hôtel Bellevue"],
	["SARL CHEZ LÉO\n4 route de Brest", "Chez Léo"],
	["Bright Design\n77 Harbor Blvd\nContoso Inc.\n1 Market St", "Bright Design"],
	["# Bright Design\nBill to:\nContoso Inc.\n1 Market St", "Bright Design"],
	["Claire Martin\n3 rue des Lilas\nObjet : Résiliation du bail", "Résiliation du bail"],
	["Verde Coffee\n4 Mill Road\n# TAKE AWAY", "Verde Coffee"],
	["Verde Coffee\n4 Mill Road\n# Total          3.40", "Verde Coffee"],
	["Dear Sam,\nas we said on the phone", null],
	["12.50 3.20\n0042", null],
])("the title of %j is %j", (text, expectedTitle) => {
	expect(findTitle(segmentText(text))).toBe(expectedTitle);
});

test.each([
	["Due date: 28/03/2024\nInvoice date: 14/03/2024", "2024-03-14"],
	["Date: 14/03/2024 Due: 28/03/2024", "2024-03-14"],
	["Due date          Issued\n28/03/2024        14/03/2024", "2024-03-14"],
	["Pay by              28 March 2024\nBill date           14 March 2024", "2024-03-14"],
	["Date of birth: 02/05/1980\nMarch 14th, 2024", "2024-03-14"],
	["Née le 2 mai 1980\nFait à Lyon, le 1er août 2024", "2024-08-01"],
	["Période du 01/01/2024 au 31/01/2024\nFacture du 5 févr. 2024", "2024-02-05"],
	["Paris, le 3 décembre 2023", "2023-12-03"],
	["01/02/2024 - 29/02/2024\n14-MAR-24", "2024-03-14"],
	["14.03.24 18:24\nOffer 01.01.24", "2024-03-14"],
	["2024/03/14", "2024-03-14"],
	["03/09/2024\nPayable le 03/10/2024", "2024-09-03"],
	["2 April 2024\nDear Mrs Jones,\nDate: 21 April 2024", "2024-04-02"],
	["Lyon, le 2 avril 2024\nRendez-vous le 21/04/2024 à 14h30", "2024-04-02"],
	["Nîmes, mardi 2 avril 2024\nLouis Roux (03/02/1972)", "2024-04-02"],
	["Date d’entrée : 04/09/2019\nDate de paiement : 28/06/2024", "2024-06-28"],
	["This lease is made and entered into on January 15, 2024 by us", "2024-01-15"],
	["17 Sep'24 08:03", "2024-09-17"],
	["Birthdate: 31/08/1977", null],
	["engagé à compter du\n1er octobre 2024", null],
	["we discussed it on\n12 March 2024.", null],
	["Date d’échéance : 28/03/2024", null],
	["Date de naissance 02/05/1980", null],
	["01/02/2024 coffee\n03/02/2024 bread", null],
	["Date: 14/03/2099", null],
	["Date: 31/02/2024", null],
	["Sort code 20-12-18", null],
	["Tél. 01.02.03.04.05", null],
	["March 2024", null],
])("the date of %j is %j", (text, expectedDate) => {
	expect(findDocumentDate(segmentText(text), "GB")).toBe(expectedDate);
});

test.each([
	["US", "03/04/2024", "2024-03-04"],
	["FR", "03/04/2024", "2024-04-03"],
	["US", "25/04/2024", "2024-04-25"],
	["FR", "04/25/2024", "2024-04-25"],
])("in the region %s, %s is %s", (regionCode, text, expectedDate) => {
	expect(findDocumentDate(segmentText(text), regionCode)).toBe(expectedDate);
});

describe("a suggestion", () => {
	test("joins the issuer and the date in its name", async () => {
		const app = await launchTextApp();
		expect(await suggest(app, "# Acme Water\nInvoice date 14 March 2024\nTotal 31.20")).toEqual({
			name: "Acme Water 2024-03-14",
			documentDate: "2024-03-14",
			location: await getLocation(app, "Payments"),
		});
	});

	test.each([BODY, " "])("is null for the page %j", async (text) => {
		expect(await suggest(await launchTextApp(), text)).toBeNull();
	});

	test.each([
		["Ordonnance du docteur, total de la facture", "Medical"],
		["Boarding pass, seat 14C", "Travel"],
		["Carte nationale d’identité", "Identity"],
		["Relevé de compte, solde", "Financial"],
	])("in a new library puts %j in %s", async (text, path) => {
		const app = await launchTextApp();
		expect((await suggest(app, text)).location).toEqual(await getLocation(app, path));
	});

	test("leaves out the location and the date that the user has chosen", () => {
		const details = { location: { categoryId: "a", folderId: null }, documentDate: "2024-03-14" };
		expect(omitChosenFields({ name: "Acme", ...details }, details)).toEqual({
			name: "Acme",
			location: null,
			documentDate: null,
		});
	});

	test("names no category that was deleted", async () => {
		const app = await launchTextApp();
		await app.library.categories.deleteCategory((await getLocation(app, "Travel")).categoryId);
		expect(await suggest(app, "boarding pass, seat 14C")).toBeNull();
	});

	test("follows where the same issuer was filed, among bills of the same wording", async () => {
		const app = await launchTextApp();
		const createBill = (issuer, amount) => `# ${issuer}\nYour invoice\nTotal amount due ${amount}`;
		await saveAndRead(app, "Financial/Housing/Water", [createBill("Acme Water", 10)]);
		for (const amount of [1, 2, 3]) {
			await saveAndRead(app, `Business/Phone ${amount}`, [createBill("Zenith Mobile", amount)]);
		}
		const { location } = await suggest(app, createBill("Acme Water", 20));
		expect(location).toEqual(await getLocation(app, "Financial/Housing"));
	});

	test("does not follow an unrelated document", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Notes", ["# Garden Club\nthe roses and the hedge need water"]);
		const { location } = await suggest(app, "# Chess Evening\nthe boards and the clocks are ready");
		expect(location).toBeNull();
	});
});
