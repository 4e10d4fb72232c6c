import { ImportService } from "@/services/import/ImportService";
import type { NodeCoreDevice } from "./devices/core";
import { createMediaDevice } from "./devices/media";
import { createReceiveDevice } from "./devices/receive";
import { getLocation, openContext } from "./library";

export async function openMediaContext(core: NodeCoreDevice) {
	const context = await openContext({
		...core,
		...createMediaDevice(core),
		...createReceiveDevice(),
	});
	return { ...context, importer: new ImportService(context) };
}

export type MediaContext = Awaited<ReturnType<typeof openMediaContext>>;

/** Picks `files`, given by name, after any that `addPickedFile` has added, and prepares them. */
export async function prepareImport(
	{ device, importer }: MediaContext,
	files: Record<string, Uint8Array> = {},
) {
	for (const [name, bytes] of Object.entries(files)) await device.addPickedFile(name, bytes);
	const batch = importer.createBatch(await importer.pickFiles("files"));
	return { batch, ...(await batch.prepareFiles()) };
}

async function readDocument({ library }: MediaContext, id: string) {
	const document = await library.queries.getDocument(id);
	if (!document) throw new Error(`No document has id ${id}`);
	return document;
}

export async function importDocument(context: MediaContext, fileName: string, bytes: Uint8Array) {
	const { batch, entries, rejectedFiles } = await prepareImport(context, { [fileName]: bytes });
	if (rejectedFiles.length > 0) throw rejectedFiles[0].error;
	await batch.saveEntry(entries[0], {
		name: entries[0].defaultName,
		location: await getLocation(context, "Business"),
	});
	await batch.discardFiles();
	return readDocument(context, entries[0].id);
}
