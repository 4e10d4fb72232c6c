import pMap from "p-map";

const DEFAULT_CONCURRENCY = 8;

/**
 * Maps `items` with a bounded number of concurrent calls. After a failure it starts no further
 * call, and rejects only when the running calls have ended, so that the caller can clean up.
 */
export async function mapConcurrently<Item, Result>(
	items: readonly Item[],
	mapItem: (item: Item, index: number) => Promise<Result>,
	concurrency = DEFAULT_CONCURRENCY,
): Promise<Result[]> {
	const startedCalls: Promise<Result>[] = [];
	function startCall(item: Item, index: number): Promise<Result> {
		const call = mapItem(item, index);
		startedCalls.push(call);
		return call;
	}
	try {
		return await pMap(items, startCall, { concurrency });
	} catch (error) {
		for (const call of startedCalls) await call.catch(() => undefined);
		throw error;
	}
}
