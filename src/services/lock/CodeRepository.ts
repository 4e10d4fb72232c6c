import type { CoreDevice } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { type CodeHash, parseCodeHash } from "./codeHash";

export const CODE_ENABLED_KEY = "codeEnabled";

/**
 * Stores the hash in the key store and an enabled flag in the settings. Either one keeps the app
 * locked, so the loss of one store does not open it. The order of writes guarantees that the flag
 * is never set without a hash, wherever the process is killed.
 */
export class CodeRepository {
	constructor(private readonly device: Pick<CoreDevice, "keyValueStore" | "secretStore">) {}

	/** Returns null when no code is set. Throws when one may be set but its hash is unreadable. */
	async readHash(): Promise<CodeHash | null> {
		const { keyValueStore, secretStore } = this.device;
		const enabledFlag = keyValueStore.getString(CODE_ENABLED_KEY);
		const hash = await secretStore
			.getSecret("privacyCode")
			.then((secret) => (secret === null ? null : parseCodeHash(secret)))
			.catch((error) => {
				// A failing key store must not lock out a user who has no code.
				if (enabledFlag === "false") return null;
				throw error;
			});
		const isEnabled = hash !== null;
		if (!isEnabled && enabledFlag === "true") {
			throw new Error("The code is enabled, but the key store has no privacyCode entry");
		}
		if (enabledFlag !== String(isEnabled)) this.setEnabledFlag(isEnabled);
		return hash;
	}

	/** Sets or replaces the hash. On failure, the previous state stays in effect. */
	async writeHash(hash: CodeHash): Promise<void> {
		const { secretStore } = this.device;
		const secret = JSON.stringify(hash);
		const previousSecret = await secretStore.getSecret("privacyCode");
		try {
			await secretStore.setSecret("privacyCode", secret);
			if ((await secretStore.getSecret("privacyCode")) !== secret) {
				throw new Error("The privacyCode entry differs from the value written");
			}
			this.setEnabledFlag(true);
		} catch (cause) {
			if (previousSecret === null) await secretStore.deleteSecret("privacyCode");
			else await secretStore.setSecret("privacyCode", previousSecret);
			throw new AppError("lock.errors.codeNotSaved", "Cannot store the code hash", { cause });
		}
	}

	async deleteHash(): Promise<void> {
		this.setEnabledFlag(false);
		await this.device.secretStore.deleteSecret("privacyCode");
	}

	private setEnabledFlag(isEnabled: boolean): void {
		this.device.keyValueStore.set(CODE_ENABLED_KEY, String(isEnabled));
	}
}
