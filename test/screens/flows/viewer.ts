import { act, fireEvent, screen } from "@testing-library/react-native";
import { createPdfWithPageSizes } from "../../support/createPdfWithPageSizes";
import { answerDateDialog, isDateDialogOpen } from "../fakes/datePicker";
import { IS_IOS } from "../fakes/phone";
import { pdfView, RNPDFPdfView } from "../fakes/rendering";
import { importFiles, importLease } from "../support/actions";
import { findText, pressButtons, waitUntil } from "../support/queries";

const A4 = [595, 842];
const RECEIPT = [227, 1700];

async function openPdf(...pageSizes: number[][]) {
	await importFiles([{ name: "Lease.pdf", bytes: await createPdfWithPageSizes(pageSizes) }]);
	const previousView = pdfView;
	await pressButtons(/^Lease, /);
	await waitUntil("the PDF", () => pdfView !== previousView && pdfView.loadCount);
}

describe("the native PDF view", () => {
	test("zooms on a double tap", async () => {
		await openPdf(A4);
		pdfView.doubleTap();
		expect(pdfView.scale).toBeGreaterThan(2);
	});

	test("keeps the swiped page when the phone rotates", async () => {
		await openPdf(A4, A4);
		act(() => pdfView.swipeToPage(2));
		const layout = { width: 720, height: 240 };
		fireEvent(screen.getByTestId("pdfPager"), "layout", { nativeEvent: { layout } });
		act(() => pdfView.resize());
		await waitUntil("the new layout", () => pdfView.loadCount === (IS_IOS ? 2 : 1));

		expect(pdfView.pageNumber).toBe(2);
		expect(await findText("Page 2 of 2")).toBeOnTheScreen();
	});

	test("scrolls at full width when any page is long", async () => {
		await openPdf(A4, RECEIPT, A4);
		const getProps = () => screen.UNSAFE_getByType(RNPDFPdfView).props;
		await waitUntil("the vertical layout", () => !getProps().horizontal);
		expect(getProps()).toMatchObject({ enablePaging: false, fitPolicy: 0 });
	});
});

test("the system's date picker sets the document date", async () => {
	const date = new Date(2025, 2, 14, 23, 30);
	await importLease();
	await pressButtons("Sort", "Document date, newest first");
	await pressButtons("More actions for Lease", "Change date");
	if (IS_IOS) {
		const picker = await waitUntil("the picker", () =>
			screen.UNSAFE_queryByType("RNDateTimePicker"),
		);
		fireEvent(picker, "change", { nativeEvent: { timestamp: date.getTime() } });
		await pressButtons("OK");
	} else {
		await waitUntil("the dialog", isDateDialogOpen);
		answerDateDialog(date);
	}
	expect(await findText(/Mar 14, 2025/)).toBeOnTheScreen();
});
