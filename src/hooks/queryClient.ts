import { notifyManager, QueryClient } from "@tanstack/react-query";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast } from "@/utils/toastStore";

// The default scheduler is a timer, which can delay each result by a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			// The data is local: it is readable offline, and stale only after a write invalidates it.
			queries: { networkMode: "always", retry: false, staleTime: Number.POSITIVE_INFINITY },
			mutations: {
				networkMode: "always",
				onError: (error) => showToast(getErrorMessage(error), "error"),
			},
		},
	});
}
