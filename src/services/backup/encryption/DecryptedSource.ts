import { hexToBytes } from "@noble/hashes/utils.js";
import type { AesKey, Bytes, CoreDevice } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { assertIntact } from "../archive/errors";
import type { Envelope } from "../archive/manifestSchema";
import type { ArchiveSource, ByteRange } from "../archive/types";
import { deriveArchiveKey, type RecoveryKey } from "./recoveryKey";
import { createNonce, ENCRYPTED_SEGMENT_BYTES, SEGMENT_BYTES, TAG_BYTES } from "./segments";

// The number of segments that one read of the underlying source covers.
const BATCH_SIZE = 8;
// Adjacent entries share a segment, and several entries are read concurrently.
const MAX_CACHED_SEGMENTS = 48;

/** Random access to the plaintext of an encrypted archive. Each byte returned is authenticated. */
export class DecryptedSource implements ArchiveSource {
	readonly id: string;
	readonly sizeBytes: number;
	readonly prefetch: ArchiveSource["prefetch"];
	private readonly segmentCount: number;
	private readonly segmentsByIndex = new Map<number, Promise<Bytes>>();

	private constructor(
		private readonly source: ArchiveSource,
		private readonly ciphertextRange: ByteRange,
		private readonly key: AesKey,
	) {
		this.id = source.id;
		this.segmentCount = Math.ceil(ciphertextRange.length / ENCRYPTED_SEGMENT_BYTES);
		this.sizeBytes = ciphertextRange.length - this.segmentCount * TAG_BYTES;
		const prefetch = source.prefetch?.bind(source);
		this.prefetch =
			prefetch &&
			((ranges, onProgress) =>
				prefetch(
					ranges.map((range) => this.locateSegments(...getSegmentBounds(range))),
					onProgress,
				));
	}

	/** Rejects with `archive.errors.keyRequired` when the key is not among `recoveryKeys`. */
	static async open(
		device: Pick<CoreDevice, "importAesKey">,
		source: ArchiveSource,
		envelope: Envelope,
		recoveryKeys: RecoveryKey[],
	): Promise<DecryptedSource> {
		const { keyId, salt, offset, length } = envelope;
		assertIntact(offset + length <= source.sizeBytes, "The ciphertext ends after the archive");
		const recoveryKey = recoveryKeys.find(({ id }) => id === keyId);
		if (!recoveryKey) {
			throw new AppError("archive.errors.keyRequired", "recoveryKeys lacks the archive's keyId", {
				values: { keyId, sourceId: source.id },
			});
		}
		const key = await device.importAesKey(deriveArchiveKey(recoveryKey, hexToBytes(salt)));
		return new DecryptedSource(source, envelope, key);
	}

	async readRange(offset: number, length: number): Promise<Bytes> {
		const bytes = new Uint8Array(length);
		const [startIndex, endIndex] = getSegmentBounds({ offset, length });
		for (let index = startIndex; index < endIndex; index++) {
			const segment = await (this.segmentsByIndex.get(index) ?? this.loadSegments(index, endIndex));
			const start = offset - index * SEGMENT_BYTES;
			bytes.set(segment.subarray(Math.max(start, 0), start + length), Math.max(-start, 0));
		}
		return bytes;
	}

	/** Caches a batch of the segments before `endIndex`, and returns the first. */
	private loadSegments(startIndex: number, endIndex: number): Promise<Bytes> {
		const indexes: number[] = [];
		for (let index = startIndex; index < endIndex && !this.segmentsByIndex.has(index); index++) {
			if (indexes.push(index) === BATCH_SIZE) break;
		}
		const { offset, length } = this.locateSegments(startIndex, startIndex + indexes.length);
		const batch = this.source.readRange(offset, length);
		const segments = indexes.map(async (index) => {
			const start = (index - startIndex) * ENCRYPTED_SEGMENT_BYTES;
			const ciphertext = (await batch).subarray(start, start + ENCRYPTED_SEGMENT_BYTES);
			return this.decryptSegment(index, ciphertext);
		});
		for (const index of indexes) this.cacheSegment(index, segments[index - startIndex]);
		return segments[0];
	}

	private cacheSegment(index: number, segment: Promise<Bytes>): void {
		// A read stops at the first segment that fails, and awaits no later one.
		segment.catch(() => undefined);
		this.segmentsByIndex.set(index, segment);
		const [oldestIndex] = this.segmentsByIndex.keys();
		if (this.segmentsByIndex.size > MAX_CACHED_SEGMENTS) this.segmentsByIndex.delete(oldestIndex);
	}

	private async decryptSegment(index: number, ciphertext: Bytes): Promise<Bytes> {
		try {
			return await this.key.decrypt(
				createNonce(index, index === this.segmentCount - 1),
				ciphertext,
			);
		} catch (cause) {
			throw new AppError("archive.errors.damaged", `Segment ${index} is not authentic`, { cause });
		}
	}

	private locateSegments(startIndex: number, endIndex: number): ByteRange {
		const start = startIndex * ENCRYPTED_SEGMENT_BYTES;
		const end = Math.min(endIndex * ENCRYPTED_SEGMENT_BYTES, this.ciphertextRange.length);
		return { offset: this.ciphertextRange.offset + start, length: end - start };
	}
}

function getSegmentBounds({ offset, length }: ByteRange): [startIndex: number, endIndex: number] {
	return [Math.floor(offset / SEGMENT_BYTES), Math.ceil((offset + length) / SEGMENT_BYTES)];
}
