import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { ShareOutcome } from "@/device/media/types";
import { showFailure } from "@/hooks/backups";
import { useServices } from "@/hooks/useServices";

export function useShareBackupFile(): UseMutationResult<ShareOutcome, Error, void> {
	const { backup, lock } = useServices();
	return useMutation({
		// The app can lock during packing, and the lock screen cannot cover the share sheet.
		mutationFn: () => backup.files.shareBackupFile(() => lock.waitUntilUnlocked()),
		onError: showFailure,
	});
}
