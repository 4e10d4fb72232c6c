import { useServices } from "@/hooks/useServices";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import { prepareShare } from "@/services/share/prepareShare";
import type { PreparedShare, ShareRequest } from "@/services/share/types";
import { type JobMutation, type JobQuery, useJobMutation, useJobQuery } from "./jobs";

export function usePreparedShare(
	workspace: PdfWorkspace,
	request: ShareRequest | null,
): JobQuery<PreparedShare> {
	return useJobQuery(workspace, request, request && ((job) => prepareShare(job, request)));
}

export function useSendShare(workspace: PdfWorkspace): JobMutation<PreparedShare> {
	const { documentSharing, lock } = useServices();
	return useJobMutation((share, options) =>
		documentSharing.sharePrepared(workspace, share, {
			...options,
			// The share sheet would open above the lock screen.
			onPrepared: () => lock.waitUntilUnlocked(),
		}),
	);
}
