import { bytesToHex } from "@noble/hashes/utils.js";
import type { AesKey, Bytes, CoreDevice } from "@/device/core/types";
import type { WriteChunk } from "../archive/fileStreams";
import { MANIFEST_NAME, SCHEMA_VERSION } from "../archive/format";
import type { Envelope } from "../archive/manifestSchema";
import type { TaskMonitor } from "../archive/TaskMonitor";
import { addTextEntry } from "../zip/BufferedEntry";
import { ZipWriter } from "../zip/ZipWriter";
import { deriveArchiveKey, type RecoveryKey } from "./recoveryKey";
import { ALGORITHM, createNonce, SEGMENT_BYTES } from "./segments";

const SALT_BYTES = 32;
// The number of segments that are encrypted natively at the same time.
const BATCH_SIZE = 8;
const README =
	"This Leafkeep backup is encrypted. Restore it in Leafkeep with its recovery key.\r\n" +
	"Keep this zip as it is: unzipping it does not extract the documents.\r\n";

class SegmentWriter {
	private readonly buffer = new Uint8Array(BATCH_SIZE * SEGMENT_BYTES);
	private bufferedBytes = 0;
	private segmentIndex = 0;

	constructor(
		private readonly key: AesKey,
		private readonly writeCiphertext: WriteChunk,
	) {}

	async writePlaintext(chunk: Uint8Array): Promise<void> {
		for (let offset = 0; offset < chunk.length;) {
			// A full buffer waits for more bytes, because it may hold the last segment.
			if (this.bufferedBytes === this.buffer.length) await this.flushBuffer(false);
			const part = chunk.subarray(offset, offset + this.buffer.length - this.bufferedBytes);
			this.buffer.set(part, this.bufferedBytes);
			this.bufferedBytes += part.length;
			offset += part.length;
		}
	}

	close(): Promise<void> {
		return this.flushBuffer(true);
	}

	private async flushBuffer(isFinal: boolean): Promise<void> {
		const encryptions: Promise<Bytes>[] = [];
		for (let start = 0; start < this.bufferedBytes; start += SEGMENT_BYTES) {
			const end = Math.min(start + SEGMENT_BYTES, this.bufferedBytes);
			const nonce = createNonce(this.segmentIndex++, isFinal && end === this.bufferedBytes);
			encryptions.push(this.key.encrypt(nonce, this.buffer.subarray(start, end)));
		}
		for (const ciphertext of await Promise.all(encryptions)) await this.writeCiphertext(ciphertext);
		this.bufferedBytes = 0;
	}
}

/**
 * Encrypts what `writeContent` writes, inside a zip whose manifest holds only the version and the
 * parameters. The ciphertext lies between the two entries: as an entry it would need a CRC-32,
 * which takes a phone far longer than the encryption.
 */
export async function writeEncrypted<Result>(
	device: Pick<CoreDevice, "getRandomBytes" | "importAesKey">,
	recoveryKey: RecoveryKey,
	monitor: TaskMonitor,
	writeChunk: WriteChunk,
	writeContent: (writePlaintext: WriteChunk) => Promise<Result>,
): Promise<Result> {
	const zipWriter = new ZipWriter(writeChunk);
	await addTextEntry(zipWriter, "README.txt", README, monitor);

	const offset = zipWriter.sizeBytes;
	const salt = device.getRandomBytes(SALT_BYTES);
	const key = await device.importAesKey(deriveArchiveKey(recoveryKey, salt));
	const segmentWriter = new SegmentWriter(key, (ciphertext) => zipWriter.writeBytes(ciphertext));
	const result = await writeContent((plaintext) => segmentWriter.writePlaintext(plaintext));
	await segmentWriter.close();

	const encryption: Envelope = {
		algorithm: ALGORITHM,
		keyId: recoveryKey.id,
		salt: bytesToHex(salt),
		offset,
		length: zipWriter.sizeBytes - offset,
	};
	const manifest = JSON.stringify({ schemaVersion: SCHEMA_VERSION, encryption });
	await addTextEntry(zipWriter, MANIFEST_NAME, manifest, monitor);
	await zipWriter.close();
	return result;
}
