import type { DatabaseStorage } from "@/device/core/types";

interface WorkerResponse {
	requestId: number;
	result?: unknown;
	errorMessage?: string;
}

declare global {
	/** Started by index.html, so that SQLite loads while the app's bundle does. */
	var sqliteWorker: Worker;
}

const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
let nextRequestId = 0;

sqliteWorker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
	responseHandlers.get(data.requestId)?.(data);
	responseHandlers.delete(data.requestId);
};

async function callWorker<Result>(method: string, ...parameters: unknown[]): Promise<Result> {
	const requestId = nextRequestId++;
	const { result, errorMessage } = await new Promise<WorkerResponse>((resolve) => {
		responseHandlers.set(requestId, resolve);
		sqliteWorker.postMessage({ requestId, method, parameters });
	});
	if (errorMessage !== undefined) throw new Error(errorMessage);
	return result as Result;
}

export const databaseStorage: DatabaseStorage = {
	listFileNames: () => callWorker("listFiles"),
	async openDatabase(name) {
		const connectionId = await callWorker<number>("openDatabase", name);
		return {
			executeScript: (sql) => callWorker("executeScript", connectionId, sql),
			execute: (sql, parameters = []) => callWorker("execute", connectionId, sql, parameters),
			close: () => callWorker("close", connectionId),
		};
	},
	deleteDatabase: (name) => callWorker("deleteDatabase", name),
};

/** Also closes their connections. */
export function deleteAllDatabases(): Promise<void> {
	return callWorker("deleteAllDatabases");
}
