import { Mutex } from "async-mutex";
import type { StoreApi } from "zustand/vanilla";
import type { CoreDevice } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import { AppError } from "@/utils/AppError";
import {
	createRecoveryKey,
	parseRecoveryKey,
	RECOVERY_KEY_BYTES,
	type RecoveryKey,
} from "./recoveryKey";

// Some releases of iOS refuse a key store entry of more than 2 KB.
const MAX_STORED_KEYS = 32;

export interface EncryptionState {
	isEnabled: boolean;
	/** The key of new backups. Null while encryption is off. */
	keyId: string | null;
}

interface KeyRing extends Pick<EncryptionState, "keyId"> {
	/** Oldest first. Earlier keys open earlier backups. */
	keyTexts: string[];
}

/**
 * Whether backups are encrypted, and the recovery keys that this phone knows. The choice is both in
 * the settings and in the key store, so that the loss of either never leads to a plain backup.
 */
export class BackupEncryption {
	readonly state: StoreApi<EncryptionState>;
	private readonly mutex = new Mutex();

	constructor(
		private readonly device: Pick<CoreDevice, "keyValueStore" | "secretStore" | "getRandomBytes">,
	) {
		this.state = createPersistedStore<EncryptionState>(device.keyValueStore, "backupEncryption", {
			isEnabled: false,
			keyId: null,
		});
	}

	/** Recovers the state from the key store after a loss of the settings. */
	async loadState(): Promise<void> {
		await this.mutex.runExclusive(() => this.readKeyRing());
	}

	async stopForReset(): Promise<void> {
		await this.mutex.runExclusive(() => this.publishKeyId(null));
	}

	/** Returns a key for the user to save. It has no effect until `enableEncryption`. */
	generateKey(): RecoveryKey {
		return createRecoveryKey(this.device.getRandomBytes(RECOVERY_KEY_BYTES));
	}

	enableEncryption({ id, text }: RecoveryKey): Promise<void> {
		return this.updateKeyRing(({ keyTexts }) => ({ keyId: id, keyTexts: [...keyTexts, text] }));
	}

	disableEncryption(): Promise<void> {
		return this.updateKeyRing(({ keyTexts }) => ({ keyId: null, keyTexts }));
	}

	/**
	 * Stores the key that the user typed for an archive. Where encryption is off, this turns it on
	 * with that key, so that the restored documents are not uploaded again in plaintext.
	 */
	async acceptKey(typedText: string, expectedKeyId: string): Promise<void> {
		const { id, text } = parseRecoveryKey(typedText);
		if (id !== expectedKeyId) {
			throw new AppError("archive.errors.keyWrong", "The key's id differs from expectedKeyId");
		}
		await this.updateKeyRing(({ keyId, keyTexts }) => ({
			keyId: keyId ?? id,
			keyTexts: [...keyTexts, text],
		}));
	}

	async listKeys(): Promise<RecoveryKey[]> {
		const { keyTexts } = await this.mutex.runExclusive(() => this.readKeyRing());
		return keyTexts.map(parseRecoveryKey);
	}

	/** Returns the key of new backups, or null while encryption is off. */
	async getCurrentKey(): Promise<RecoveryKey | null> {
		const keys = await this.listKeys();
		const { keyId } = this.state.getState();
		if (keyId === null) return null;
		const key = keys.find(({ id }) => id === keyId);
		if (key) return key;
		throw new AppError("archive.errors.keyLost", "The key store lacks the current keyId");
	}

	private async readKeyRing(): Promise<KeyRing> {
		const json = await this.device.secretStore.getSecret("recoveryKeys");
		const keyRing: KeyRing = json ? JSON.parse(json) : { keyId: null, keyTexts: [] };
		if (keyRing.keyId !== null) this.publishKeyId(keyRing.keyId);
		return keyRing;
	}

	private updateKeyRing(update: (keyRing: KeyRing) => KeyRing): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const { keyId, keyTexts } = update(await this.readKeyRing());
			const keptTexts = [...new Set(keyTexts)].filter(
				(text, index, { length }) =>
					index >= length - MAX_STORED_KEYS || parseRecoveryKey(text).id === keyId,
			);
			const json = JSON.stringify({ keyId, keyTexts: keptTexts } satisfies KeyRing);
			await this.device.secretStore.setSecret("recoveryKeys", json);
			this.publishKeyId(keyId);
		});
	}

	private publishKeyId(keyId: string | null): void {
		if (keyId === this.state.getState().keyId) return;
		this.state.setState({ isEnabled: keyId !== null, keyId });
	}
}
