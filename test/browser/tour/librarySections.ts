import { createPdf } from "../../support/generatedFiles";
import { getItem, openItems, pressButtons } from "../support/app";
import { swipeRow } from "../support/gestures";
import { LONG_NAMES, type Tour } from "./Tour";

export async function visitHome(tour: Tour) {
	const { page } = tour;
	await tour.openApp();
	await tour.reportState("first launch");
	await tour.pressButtons("common.add");
	await tour.reportState("add menu");
	await tour.pressButtons("library.add.newCategory", "common.create");
	await tour.reportState("new category without a name");
	await page.getByRole("radio").last().click();
	await tour.submitName(LONG_NAMES.category);
	await tour.pressButtons("common.add", "library.add.newCategory");
	await tour.submitName(LONG_NAMES.unbrokenCategory);
	await getItem(page, LONG_NAMES.unbrokenCategory).scrollIntoViewIfNeeded();
	await tour.reportState("long category names");

	await tour.pressButtons("library.home.editCategories");
	await tour.reportState("category picker");
	await pressButtons(page, LONG_NAMES.category);
	await tour.reportState("category menu");
	await tour.visitDialog("library.category.changeIcon", "change icon");
	await tour.pressButtons("library.home.editCategories", "library.predefined.travel");
	await tour.pressButtons("library.category.reorder");
	await tour.reportState("reorder categories");
	await tour.pressButtons("common.done", "library.home.editCategories");
	await tour.pressButtons("library.predefined.travel", "common.delete");
	await tour.reportState("delete category");
	await tour.pressButtons("common.delete", "common.add");
	await tour.visitDialog("library.add.newCategory", "bring back a category");
	await openItems(page, LONG_NAMES.unbrokenCategory);
	await tour.waitForText("library.list.empty");
	await tour.reportState("empty category");
}

async function renameDocument(tour: Tour, rowIndex: number, name: string) {
	const menuName = tour.t("library.list.moreActions", { name: "" });
	await tour.page.getByRole("button", { name: menuName }).nth(rowIndex).click();
	await tour.pressButtons("common.rename");
	await tour.submitName(name);
	await getItem(tour.page, name).waitFor();
}

export async function visitLists(tour: Tour) {
	const { page } = tour;
	await tour.openApp('seed=30&documents=[{"path":"Other/Lease","pageCount":8}]');
	await tour.reportState("home");
	await openItems(page, tour.t("library.predefined.payments"));
	for (const name of [LONG_NAMES.folder, LONG_NAMES.unbrokenFolder]) {
		await tour.pressButtons("common.add", "library.add.newFolder");
		await tour.submitName(name);
	}
	await tour.reportState("category");
	await tour.pressButtons("common.add", "library.add.newFolder");
	await tour.getField("library.fields.name").fill("Receipts");
	await tour.pressButtons("common.create");
	await tour.waitForText("library.errors.folderNameTaken");
	await tour.reportState("folder name in use");
	await tour.pressButtons("common.cancel");
	await swipeRow(page, LONG_NAMES.folder);
	await tour.reportState("swiped row");
	await tour.visitDialog("common.delete", "delete folder");

	await openItems(page, "Receipts");
	await renameDocument(tour, 0, LONG_NAMES.unbrokenDocument);
	await renameDocument(tour, 1, LONG_NAMES.document);
	await tour.reportState("folder");
	await tour.visitSheet("library.sort.title", "sort");
	await tour.getButton("library.list.moreActions", { name: LONG_NAMES.document }).click();
	await tour.reportState("document menu");
	await tour.visitDialog("common.rename", "rename document");
	await tour.getButton("library.list.moreActions", { name: LONG_NAMES.document }).click();
	await tour.pressButtons("library.list.select");
	await tour.reportState("selection");
	await tour.visitSheet("common.move", "move selection");
	await tour.pressButtons("library.list.showAs.grid");
	await tour.reportState("grid selection");
	await tour.pressButtons("library.list.cancelSelection");
	await tour.reportState("grid");
	await tour.pressButtons("library.list.showAs.list", "common.back", "common.back");

	await openItems(page, "Lease");
	await tour.reportState("scan viewer");
	await tour.pressButtons("viewer.menu.title");
	await tour.reportState("viewer menu");
	await tour.pressButtons("viewer.menu.allPages");
	await tour.reportState("all pages");
	await tour.pressButtons("common.close", "viewer.info.title");
	await tour.visitDialog("library.fields.documentDate", "document date");
	await tour.closeSheet();
	await tour.pressButtons("common.back");

	await tour.pressButtons("library.search.label");
	await tour.waitForText("library.search.recent");
	await tour.reportState("recent documents");
	await tour.getField("library.search.label").fill("receipt");
	await tour.reportState("search results");
	await tour.pressButtons("library.list.select", "library.list.selectAll");
	await tour.reportState("search selection");
	await tour.pressButtons("library.list.cancelSelection");
	await tour.getField("library.search.label").fill(LONG_NAMES.unbrokenCategory);
	await tour.waitForText("library.search.noMatch", { query: LONG_NAMES.unbrokenCategory });
	await tour.reportState("search without results");

	await tour.pressButtons("common.back", "library.home.editCategories");
	await tour.pressButtons("library.predefined.payments", "common.delete");
	await tour.reportState("category in use");
	await tour.pressButtons("common.ok", "common.add");
	await tour.pickFiles("library.add.import", [{ name: "Week 3.pdf", buffer: await createPdf() }]);
	await page.getByText(tour.t("library.fields.recent")).scrollIntoViewIfNeeded();
	await tour.reportState("recent destinations");
	await tour.pressButtons("common.save");
	await tour.getButton("library.sort.title").waitFor();
	await openItems(page, "Lease");
	await tour.pressButtons("common.move");
	await pressButtons(page, LONG_NAMES.folder);
	await tour.getButton("common.undo").waitFor();
	await tour.reportState("moved");
}
