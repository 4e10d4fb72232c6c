import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, onTestFinished, test } from "vitest";
import {
	dependOnDocument,
	dependOnLocation,
	dependOnResources,
	invalidateLibraryQueries,
	LIBRARY_QUERY_KEY,
} from "@/hooks/invalidation";
import { addDocument, getLocation } from "../support/library";
import { openTestContext } from "./testContext";

/** `readNames` collects the queries that are read again. */
async function observeQueries() {
	const context = await openTestContext();
	const lease = await addDocument(context, "Lease");
	const ticket = await addDocument(context, "Ticket", { path: "Travel" });
	const housing = await getLocation(context, "Financial/Housing");
	const dependencies = {
		categories: dependOnResources("categories"),
		lease: dependOnDocument(lease.id),
		ticket: dependOnDocument(ticket.id),
		businessList: dependOnLocation(lease),
		travelList: dependOnLocation(ticket),
		housingList: dependOnLocation(housing),
	};
	const queryClient = new QueryClient();
	const readNames = new Set();

	function observeQuery(name: string, meta?) {
		const queryKey = [LIBRARY_QUERY_KEY, name];
		const queryFn = () => readNames.add(name).size;
		const options = { queryKey, queryFn, meta, initialData: 0, staleTime: Infinity };
		onTestFinished(new QueryObserver(queryClient, options).subscribe(() => {}));
	}

	for (const [name, meta] of Object.entries(dependencies)) observeQuery(name, meta);
	context.library.subscribe((change) => invalidateLibraryQueries(queryClient, change));
	return { library: context.library, lease, housing, readNames, observeQuery };
}

test("a rename invalidates only the document and its list", async () => {
	const { library, lease, readNames } = await observeQueries();
	await library.documents.renameDocument(lease.id, "Deed");
	expect(readNames).toEqual(new Set(["lease", "businessList"]));
});

test("a move invalidates the source list and the target list", async () => {
	const { library, lease, housing, readNames } = await observeQueries();
	await library.documents.moveDocuments([lease.id], housing);
	expect(readNames).toEqual(new Set(["lease", "businessList", "housingList"]));
});

test("an undo invalidates what its change did", async () => {
	const { library, lease, readNames } = await observeQueries();
	const deletion = await library.documents.deleteDocuments([lease.id]);
	readNames.clear();
	await deletion.undo();
	expect(readNames).toEqual(new Set(["lease", "businessList"]));
});

test("a new category invalidates no document or list", async () => {
	const { library, readNames } = await observeQueries();
	await library.categories.createCategory({ name: "Pets", icon: "star" });
	expect(readNames).toEqual(new Set(["categories"]));
});

test("any change invalidates a query that declares no dependency", async () => {
	const { library, readNames, observeQuery } = await observeQueries();
	observeQuery("undeclared");
	await library.categories.createCategory({ name: "Pets", icon: "star" });
	expect(readNames).toContain("undeclared");
});
