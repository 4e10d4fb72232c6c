import { MutationCache, notifyManager, QueryCache, QueryClient } from "@tanstack/react-query";
import type { Services } from "@/services/createServices";
import { AppError } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast } from "@/utils/toastStore";

// The default scheduler is a timer, which can delay each result by a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient({ reportError, lock }: Services): QueryClient {
	function reportUnexpectedError(error: Error): void {
		// An `AppError` without a cause is a refusal by a rule, such as a duplicate name.
		if (!(error instanceof AppError) || error.cause) reportError(error);
	}

	const queryClient = new QueryClient({
		queryCache: new QueryCache({ onError: reportUnexpectedError }),
		mutationCache: new MutationCache({ onError: reportUnexpectedError }),
		defaultOptions: {
			// The data is local: it is readable offline, and stale only after a write invalidates it.
			queries: { networkMode: "always", retry: false, staleTime: Number.POSITIVE_INFINITY },
			mutations: {
				networkMode: "always",
				onError: (error) => showToast(getErrorMessage(error), "error"),
			},
		},
	});
	lock.state.subscribe(({ status }) => {
		if (status === "resetting") queryClient.clear();
	});
	return queryClient;
}
