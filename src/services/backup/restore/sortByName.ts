import { getNameColumns } from "@/services/library/textKeys";
import type { TaskMonitor } from "../archive/TaskMonitor";

/** Sorts like the lists of the library. */
export async function sortByName<Item>(
	items: Item[],
	getName: (item: Item) => string,
	monitor: TaskMonitor,
): Promise<Item[]> {
	const itemsByKey = new Map<string, Item[]>();
	await monitor.forEachRow(items, (item) => {
		const { sortKey } = getNameColumns(getName(item));
		if (!itemsByKey.has(sortKey)) itemsByKey.set(sortKey, []);
		itemsByKey.get(sortKey)?.push(item);
	});
	// Without a comparator the sort is native, and too short to need slicing.
	return [...itemsByKey.keys()].sort().flatMap((key) => itemsByKey.get(key) ?? []);
}
