import type { CoreDevice } from "@/device/core/types";
import type { Library } from "@/services/library/Library";
import type { DocumentLocation } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import type { SamplePage } from "./generateLibrary";

const SOURCE_DIRECTORY = "cache/seed";

export interface NamedDocument {
	/** "Category/Name" or "Category/Folder/Name". A missing category or folder is created. */
	path: string;
	pageCount?: number;
	documentDate?: string;
}

/** Creates whatever does not exist. */
export async function resolveLocation(
	{ categories, folders }: Library,
	[categoryName, folderName]: string[],
): Promise<DocumentLocation> {
	const { id: categoryId } =
		(await categories.listCategories()).find(({ name }) => name === categoryName) ??
		(await categories.createCategory({ name: categoryName, icon: "star" }));
	if (!folderName) return { categoryId, folderId: null };
	const { id: folderId } =
		(await folders.listFolders()).find(
			(folder) => folder.categoryId === categoryId && folder.name === folderName,
		) ?? (await folders.createFolder(categoryId, folderName));
	return { categoryId, folderId };
}

/** Saves scans whose pages all repeat `samplePage`. */
export async function addNamedDocuments(
	{ library, device }: Pick<ServiceContext<CoreDevice>, "device" | "library">,
	documents: NamedDocument[],
	{ bytes, width, height }: SamplePage,
): Promise<void> {
	const sourcePath = `${SOURCE_DIRECTORY}/page.jpg`;
	await device.fileSystem.createDirectory(SOURCE_DIRECTORY);
	await device.fileSystem.writeFile(sourcePath, bytes);
	for (const { path, pageCount = 1, documentDate } of documents) {
		const segments = path.split("/");
		await library.writer.addDocument({
			id: device.createUuid(),
			name: segments[segments.length - 1],
			location: await resolveLocation(library, segments.slice(0, -1)),
			source: "scan",
			kind: "images",
			pageCount,
			documentDate,
			pages: Array(pageCount).fill({ sourcePath, mimeType: "image/jpeg", width, height }),
			thumbnailSourcePath: sourcePath,
		});
	}
	await device.fileSystem.deleteDirectory(SOURCE_DIRECTORY);
}
