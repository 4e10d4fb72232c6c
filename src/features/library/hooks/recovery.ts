import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useServices } from "@/hooks/useServices";
import { announceRecovery } from "@/services/library/recovery/announceRecovery";

export function usePrepareRestore(): UseMutationResult<void, Error, void> {
	const { launcher } = useServices();
	return useMutation({ mutationFn: () => launcher.prepareRestore() });
}

export function useRecoverDocuments(
	onProgress: (fraction: number) => void,
): UseMutationResult<void, Error, void> {
	const { launcher } = useServices();
	return useMutation({
		async mutationFn() {
			onProgress(0);
			const result = await launcher.recoverDocuments(onProgress);
			if (result) announceRecovery(result);
		},
	});
}
