import type { FileEntry } from "@zip.js/zip.js/lib/zip-core-native.js";
import type { CoreDevice } from "@/device/core/types";
import type { StoredFile } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { DecryptedSource } from "../encryption/DecryptedSource";
import type { RecoveryKey } from "../encryption/recoveryKey";
import { assertIntact } from "./errors";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";
import { envelopeSchema, parseValue } from "./manifestSchema";
import { assertSupportedVersion, type Manifest, parseManifest } from "./parseManifest";
import { readJsonEntry } from "./readJsonEntry";
import type { TaskMonitor } from "./TaskMonitor";
import type { ArchiveSource, ByteRange } from "./types";
import { ZipFile } from "./ZipFile";

// The fixed part of a local header, and room for the extra fields of other zip tools.
const LOCAL_HEADER_BYTES = 30 + 64;
// The manifest around a ciphertext has about 250 bytes.
const MAX_ENVELOPE_BYTES = 4096;

export interface ReadContext {
	device: Pick<CoreDevice, "importAesKey">;
	recoveryKeys: RecoveryKey[];
	monitor: TaskMonitor;
}

/** The range covers the local header and the content. */
export interface EntryLocation extends ByteRange, Pick<StoredFile, "sizeBytes" | "crc32"> {}

/** The directory of one archive. Of an encrypted archive, it describes the plaintext. */
export class Archive {
	private manifest: Promise<Manifest> | undefined;

	private constructor(
		readonly zipFile: ZipFile,
		private readonly locationsByName: Map<string, EntryLocation>,
		private readonly manifestEntry: FileEntry,
		private readonly monitor: TaskMonitor,
	) {}

	/** Reads the central directory, and neither the rows nor the files. */
	static async open(source: ArchiveSource, context: ReadContext): Promise<Archive> {
		const { device, recoveryKeys, monitor } = context;
		const archive = await Archive.readDirectory(source, monitor);
		if (archive.manifestEntry.uncompressedSize > MAX_ENVELOPE_BYTES) return archive;
		const { encryption } = parseValue(envelopeSchema, await archive.readManifestJson());
		if (!encryption) return archive;
		const plaintext = await DecryptedSource.open(device, source, encryption, recoveryKeys);
		return Archive.readDirectory(plaintext, monitor);
	}

	/** Also accepts a manifest inside directories, which desktop tools add when they repack. */
	private static async readDirectory(
		source: ArchiveSource,
		monitor: TaskMonitor,
	): Promise<Archive> {
		const zipFile = new ZipFile(source, monitor);
		const locationsByName = new Map<string, EntryLocation>();
		const manifestEntries: FileEntry[] = [];
		// Entry names are validated on extraction, because a newer schemaVersion takes precedence.
		for await (const entry of zipFile.listFileEntries("tolerant")) {
			const { filename, offset, uncompressedSize: sizeBytes, crc32 = null } = entry;
			if (`/${filename}`.endsWith(`/${MANIFEST_NAME}`)) manifestEntries.push(entry);
			const maxLength = LOCAL_HEADER_BYTES + entry.rawFilename.length + entry.compressedSize;
			const length = Math.min(maxLength, source.sizeBytes - offset);
			assertIntact(length > 0, "An entry starts after the end of the archive");
			locationsByName.set(filename, { offset, length, sizeBytes, crc32 });
		}
		if (manifestEntries.length !== 1) {
			const message = `Expected 1 entry named ${MANIFEST_NAME}, found ${manifestEntries.length}`;
			throw new AppError("archive.errors.notABackup", message);
		}
		return new Archive(zipFile, locationsByName, manifestEntries[0], monitor);
	}

	get source(): ArchiveSource {
		return this.zipFile.source;
	}

	/** `path` is relative to the directory of the manifest. */
	getEntryName(path: string): string {
		return this.manifestEntry.filename.slice(0, -MANIFEST_NAME.length) + path;
	}

	locateEntry(path: string): EntryLocation | undefined {
		return this.locationsByName.get(this.getEntryName(path));
	}

	/** Whether an entry has the name, the size and the CRC-32 of `file`. */
	hasFile({ path, sizeBytes, crc32 }: StoredFile): boolean {
		const location = this.locateEntry(FILES_PREFIX + path);
		return location?.sizeBytes === sizeBytes && location.crc32 === crc32;
	}

	readManifest(): Promise<Manifest> {
		this.manifest ??= this.readManifestJson().then((json) => parseManifest(json, this.monitor));
		return this.manifest;
	}

	private async readManifestJson(): Promise<unknown> {
		const json = await readJsonEntry(this.zipFile, this.manifestEntry, this.monitor);
		assertSupportedVersion(json);
		return json;
	}
}
