import { importLease } from "../support/actions";
import { enterText, findButton, findText, pressButtons } from "../support/queries";

test("a list survives the late layout event of a row that it no longer has", async () => {
	await importLease();
	await pressButtons("Back", "Search documents");
	await enterText("Search documents", "Le");
	let cell = await findButton(/^Lease, /);
	while (!(cell.props.onLayout && "index" in cell.props)) cell = cell.parent;
	const { onLayout } = cell.props;

	await enterText("Search documents", "Zebra");
	await findText("No documents match 'Zebra'.");

	expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
