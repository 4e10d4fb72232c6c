import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { buf as computeCrc32 } from "crc-32";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import type { CoreDevice } from "@/device/core/types";
import { formatDocumentDate } from "@/services/library/documentDates";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import type { DocumentLocation, StoredFile } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { sumSizes } from "@/utils/sumSizes";
import { createLinkName, parseLinkName, SAMPLE_DIRECTORY } from "./sampleLinks";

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
	/** When given, no document file is written: the caller creates a link (sampleLinks.ts) at `path`. */
	onLink?(path: string): unknown;
}

interface Sample {
	name: string;
	bytes: Uint8Array;
	/** Returns the checksums of `bytes` followed by `suffix`. */
	describeFile(suffix: Uint8Array): Omit<StoredFile, "path" | "documentId">;
}

function createSample(name: string, bytes: Uint8Array): Sample {
	const hash = sha256.create().update(bytes);
	const crc32 = computeCrc32(bytes);
	return {
		name,
		bytes,
		describeFile: (suffix) => ({
			sizeBytes: bytes.length + suffix.length,
			sha256: bytesToHex(hash.clone().update(suffix).digest()),
			crc32: computeCrc32(suffix, crc32) >>> 0,
		}),
	};
}

/** Replaces the folders and documents of an open library with generated documents. */
export async function generateLibrary(
	{ library, device }: Pick<ServiceContext<CoreDevice>, "device" | "library">,
	{ documentCount, seed, samplePages, distinctPageCount, onLink }: GenerateOptions,
): Promise<void> {
	const generator = xoroshiro128plus(seed);
	const pickItem = <Item>(items: Item[]): Item => items[uniformInt(generator, 0, items.length - 1)];
	const samples = samplePages.map(({ bytes, thumbnailBytes, ...size }, index) => ({
		size,
		page: createSample(`page${index}`, bytes),
		thumbnail: createSample(`thumbnail${index}`, thumbnailBytes),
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
	const fileContents = new Map<string, Uint8Array[]>();

	function pickLocation(documentIndex: number): DocumentLocation {
		if (documentIndex % 2 === 0) return locations[0];
		return documentIndex % 10 === 9 ? locations[1] : pickItem(locations.slice(2));
	}

	function addFile(documentId: string, sample: Sample, kind: "copy" | "distinct"): StoredFile {
		const uuid = device.createUuid();
		const path = createLinkName(kind, sample.name, uuid);
		const suffix = utf8ToBytes(parseLinkName(path)?.suffix ?? "");
		const file = { path, documentId, ...sample.describeFile(suffix) };
		tables.files.push(file);
		fileContents.set(path, [sample.bytes, suffix]);
		return file;
	}

	for (let index = 0; index < documentCount; index++) {
		const id = device.createUuid();
		const sample = pickItem(samples);
		const createdAt = Date.now() - uniformInt(generator, 0, TWO_YEARS_MINUTES) * 60_000;
		const pages = distinctPageCount
			? Array.from({ length: distinctPageCount }, () => addFile(id, sample.thumbnail, "distinct"))
			: [addFile(id, sample.page, "copy")];
		tables.documents.push({
			id,
			...pickLocation(index),
			name: `${pickItem(SUBJECTS)} ${pickItem(DOCUMENT_TYPES)} ${index + 1}`,
			source: "scan",
			kind: "images",
			pageCount: pages.length,
			sizeBytes: sumSizes(pages),
			thumbnailPath: addFile(id, sample.thumbnail, "copy").path,
			documentDate: formatDocumentDate(createdAt),
			createdAt,
			updatedAt: createdAt,
		});
		for (const [pageIndex, page] of pages.entries()) {
			tables.pages.push({
				id: device.createUuid(),
				documentId: id,
				index: pageIndex,
				filePath: page.path,
				mimeType: "image/jpeg",
				...sample.size,
			});
		}
	}

	const { fileSystem } = device;
	if (onLink) {
		await fileSystem.createDirectory(SAMPLE_DIRECTORY);
		await mapConcurrently(
			samples.flatMap(({ page, thumbnail }) => [page, thumbnail]),
			({ name, bytes }) => fileSystem.writeFile(`${SAMPLE_DIRECTORY}/${name}`, bytes),
		);
	}
	await library.snapshots.replaceLibrary(async (directory) => {
		await mapConcurrently([...fileContents], async ([name, parts]) => {
			const path = `${directory}/${name}`;
			if (onLink) onLink(path);
			else await fileSystem.writeFile(path, concatBytes(...parts));
		});
		return tables;
	});
}
