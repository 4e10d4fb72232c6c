import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { buf as computeCrc32 } from "crc-32";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import type { CoreDevice } from "@/device/core/types";
import { formatDocumentDate } from "@/services/library/documentDates";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import type { DocumentLocation } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { sumSizes } from "@/utils/sumSizes";

const SUBJECTS = [
	"Électricité",
	"Rent",
	"Insurance",
	"Pharmacy",
	"Train",
	"Tuition",
	"Café",
	"Bank",
	"Dentist",
	"Hotel",
	"Phone",
	"Tax",
];
const DOCUMENT_TYPES = [
	"invoice",
	"receipt",
	"statement",
	"contract",
	"letter",
	"certificate",
	"notes",
];
// The first folder receives half of the documents, and the second a tenth.
const FOLDERS = [
	["payments", "Receipts"],
	["payments", "Invoices"],
	["financial", "Housing"],
	["financial", "Taxes"],
	["education", "Lecture notes"],
	["medical", "Referrals"],
];
const TWO_YEARS_MINUTES = 2 * 365 * 24 * 60;

export interface SamplePage {
	bytes: Uint8Array;
	thumbnailBytes: Uint8Array;
	width: number;
	height: number;
}

interface GenerateOptions {
	documentCount: number;
	seed: number;
	/** JPEG pages that the documents repeat. */
	samplePages: SamplePage[];
	/** Gives each document this many small pages, no two of which have the same hash. */
	distinctPageCount?: number;
}

function describeFile(bytes: Uint8Array): {
	bytes: Uint8Array;
	sizeBytes: number;
	sha256: string;
	crc32: number;
} {
	return {
		bytes,
		sizeBytes: bytes.length,
		sha256: bytesToHex(sha256(bytes)),
		crc32: computeCrc32(bytes) >>> 0,
	};
}

/** Replaces the folders and documents of an open library with generated documents. */
export async function generateLibrary(
	{ library, device }: Pick<ServiceContext<CoreDevice>, "device" | "library">,
	{ documentCount, seed, samplePages, distinctPageCount }: GenerateOptions,
): Promise<void> {
	const generator = xoroshiro128plus(seed);
	const pickItem = <Item>(items: Item[]): Item => items[uniformInt(generator, 0, items.length - 1)];
	const samples = samplePages.map(({ bytes, thumbnailBytes, ...size }) => ({
		size,
		page: describeFile(bytes),
		thumbnail: describeFile(thumbnailBytes),
	}));

	const { categories } = await library.snapshots.runWithSnapshot(
		async (snapshot) => snapshot.tables,
	);
	const folders = FOLDERS.map(([key, name]) => {
		const category = categories.find(({ predefinedKey }) => predefinedKey === key) ?? categories[0];
		return { id: device.createUuid(), categoryId: category.id, name, createdAt: Date.now() };
	});
	const locations: DocumentLocation[] = [
		...folders.map(({ id, categoryId }) => ({ categoryId, folderId: id })),
		...categories.map(({ id }) => ({ categoryId: id, folderId: null })),
	];
	const tables: LibraryTables = { categories, folders, documents: [], pages: [], files: [] };
	const fileContents = new Map<string, Uint8Array>();

	function pickLocation(documentIndex: number): DocumentLocation {
		if (documentIndex % 2 === 0) return locations[0];
		return documentIndex % 10 === 9 ? locations[1] : pickItem(locations.slice(2));
	}

	function addFile(
		documentId: string,
		{ bytes, ...checksums }: ReturnType<typeof describeFile>,
	): string {
		const path = `${device.createUuid()}.jpg`;
		tables.files.push({ path, documentId, ...checksums });
		fileContents.set(path, bytes);
		return path;
	}

	for (let index = 0; index < documentCount; index++) {
		const id = device.createUuid();
		const sample = pickItem(samples);
		const createdAt = Date.now() - uniformInt(generator, 0, TWO_YEARS_MINUTES) * 60_000;
		// A decoder ignores the bytes that follow a JPEG.
		const createDistinctPage = (): ReturnType<typeof describeFile> =>
			describeFile(concatBytes(sample.thumbnail.bytes, utf8ToBytes(device.createUuid())));
		const pages = distinctPageCount
			? Array.from({ length: distinctPageCount }, createDistinctPage)
			: [sample.page];
		tables.documents.push({
			id,
			...pickLocation(index),
			name: `${pickItem(SUBJECTS)} ${pickItem(DOCUMENT_TYPES)} ${index + 1}`,
			source: "scan",
			kind: "images",
			pageCount: pages.length,
			sizeBytes: sumSizes(pages),
			thumbnailPath: addFile(id, sample.thumbnail),
			documentDate: formatDocumentDate(createdAt),
			createdAt,
			updatedAt: createdAt,
		});
		for (const [pageIndex, page] of pages.entries()) {
			tables.pages.push({
				id: device.createUuid(),
				documentId: id,
				index: pageIndex,
				filePath: addFile(id, page),
				mimeType: "image/jpeg",
				...sample.size,
			});
		}
	}

	await library.snapshots.replaceLibrary(async (directory) => {
		await mapConcurrently([...fileContents], ([path, bytes]) =>
			device.fileSystem.writeFile(`${directory}/${path}`, bytes),
		);
		return tables;
	});
}
