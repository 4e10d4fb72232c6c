import type { CoreDevice } from "@/device/core/types";
import type { StoredFile } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { DecryptedSource } from "../encryption/DecryptedSource";
import type { RecoveryKey } from "../encryption/recoveryKey";
import { type DirectoryEntry, ZipFile } from "../zip/ZipFile";
import { assertIntact } from "./errors";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";
import { envelopeSchema, parseValue } from "./manifestSchema";
import { assertSupportedVersion, type Manifest, parseManifest } from "./parseManifest";
import { readJsonEntry } from "./readJsonEntry";
import type { TaskMonitor } from "./TaskMonitor";
import type { ArchiveSource } from "./types";

// The manifest around a ciphertext has about 250 bytes.
const MAX_ENVELOPE_BYTES = 4096;
const UNSAFE_NAME_PATTERN = /^\/|(^|\/)\.\.\//;

export interface ReadContext {
	device: Pick<CoreDevice, "importAesKey">;
	recoveryKeys: RecoveryKey[];
	monitor: TaskMonitor;
}

/** The directory of one archive. Of an encrypted archive, it describes the plaintext. */
export class Archive {
	private manifest: Promise<Manifest> | undefined;

	private constructor(
		readonly zipFile: ZipFile,
		private readonly entriesByName: Map<string, DirectoryEntry>,
		private readonly manifestEntry: DirectoryEntry,
		private readonly monitor: TaskMonitor,
	) {}

	/** Reads the central directory, and neither the rows nor the files. */
	static async open(source: ArchiveSource, context: ReadContext): Promise<Archive> {
		const { device, recoveryKeys, monitor } = context;
		const archive = await Archive.readDirectory(source, monitor);
		if (archive.manifestEntry.sizeBytes > MAX_ENVELOPE_BYTES) return archive;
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
		const entries = await zipFile.listEntries();
		const manifestEntries = await monitor.filterRows(
			entries,
			({ name }) => name === MANIFEST_NAME || name.endsWith(`/${MANIFEST_NAME}`),
		);
		if (manifestEntries.length !== 1) {
			const message = `Expected 1 entry named ${MANIFEST_NAME}, found ${manifestEntries.length}`;
			throw new AppError("archive.errors.notABackup", message);
		}
		const entriesByName = await monitor.indexRows(entries, ({ name }) => name);
		return new Archive(zipFile, entriesByName, manifestEntries[0], monitor);
	}

	get source(): ArchiveSource {
		return this.zipFile.source;
	}

	/** `path` is relative to the directory of the manifest. */
	findEntry(path: string): DirectoryEntry | undefined {
		return this.entriesByName.get(this.manifestEntry.name.slice(0, -MANIFEST_NAME.length) + path);
	}

	/** Whether an entry has the name, the size and the CRC-32 of `file`. */
	hasFile({ path, sizeBytes, crc32 }: StoredFile): boolean {
		const entry = this.findEntry(FILES_PREFIX + path);
		return entry?.sizeBytes === sizeBytes && entry.crc32 === crc32;
	}

	readManifest(): Promise<Manifest> {
		this.manifest ??= this.readManifestJson().then((json) => parseManifest(json, this.monitor));
		return this.manifest;
	}

	private async readManifestJson(): Promise<unknown> {
		const json = await readJsonEntry(this.zipFile, this.manifestEntry, this.monitor);
		assertSupportedVersion(json);
		await this.monitor.forEachRow([...this.entriesByName.keys()], (name) =>
			assertIntact(!UNSAFE_NAME_PATTERN.test(name), "An entry name leaves the archive's directory"),
		);
		return json;
	}
}
