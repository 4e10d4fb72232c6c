import {
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { t } from "i18next";
import { useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import type { EncryptionState } from "@/services/backup/encryption/BackupEncryption";
import type { RecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { showToast } from "@/utils/toastStore";

// A `gcTime` of 0 keeps the key out of the caches once its screen has closed.

type Mutation<Variables = void> = UseMutationResult<void, Error, Variables>;

export function useEncryptionState(): EncryptionState {
	return useStore(useServices().backup.encryption.state);
}

/** Generates one key for the lifetime of the component. */
export function useNewRecoveryKey(): RecoveryKey {
	const { encryption } = useServices().backup;
	const [recoveryKey] = useState(() => encryption.generateKey());
	return recoveryKey;
}

export function useCurrentRecoveryKey(): UseQueryResult<RecoveryKey | null> {
	const { encryption } = useServices().backup;
	return useQuery({
		queryKey: ["recoveryKey"],
		queryFn: () => encryption.getCurrentKey(),
		gcTime: 0,
	});
}

export function useEnableEncryption(): Mutation<RecoveryKey> {
	const { encryption } = useServices().backup;
	return useMutation({ mutationFn: (key) => encryption.enableEncryption(key), gcTime: 0 });
}

export function useDisableEncryption(): Mutation {
	const { encryption } = useServices().backup;
	return useMutation({ mutationFn: () => encryption.disableEncryption() });
}

export function useAcceptRecoveryKey(keyId: string): Mutation<string> {
	const { encryption } = useServices().backup;
	return useMutation({
		mutationFn: (text) => encryption.acceptKey(text, keyId),
		// The form shows the error beside its field.
		onError: () => undefined,
		gcTime: 0,
	});
}

export function useCopyRecoveryKey(): Mutation<string> {
	const { device } = useServices();
	return useMutation({
		mutationFn: (text) => device.copyToClipboard(text),
		onSuccess: () => showToast(t("archive.encryption.copied")),
		gcTime: 0,
	});
}
