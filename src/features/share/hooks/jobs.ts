import { skipToken, type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";
import { useServices } from "@/hooks/useServices";
import type { PdfProgress, TaskOptions } from "@/services/pdf/PdfTask";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import type { PdfJob } from "@/services/pdf/types";
import { AppError, hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast } from "@/utils/toastStore";

/** Outside React state, so that progress renders only its bar and not a grid of pages. */
export type ProgressStore = StoreApi<{ progress: PdfProgress | null }>;

export interface PasswordRequest {
	documentId: string;
	name: string;
	wasPasswordWrong: boolean;
	submitPassword(password: string): void;
}

export interface JobQuery<Result> {
	query: UseQueryResult<Result>;
	progressStore: ProgressStore;
	passwordRequest: PasswordRequest | null;
}

export interface JobMutation<Variables> {
	isRunning: boolean;
	progressStore: ProgressStore;
	/** Ignored while the job runs. `onSuccess` is not called after the screen has closed. */
	start(variables: Variables, onSuccess?: () => void): void;
	cancel(): void;
}

function useProgressStore(): [ProgressStore, (signal?: AbortSignal) => TaskOptions] {
	const [store] = useState<ProgressStore>(() => createStore(() => ({ progress: null })));
	function startReporting(signal?: AbortSignal): TaskOptions {
		store.setState({ progress: null });
		return { signal, onProgress: (progress) => store.setState({ progress }) };
	}
	return [store, startReporting];
}

/** Closing the screen cancels the workspace's jobs and deletes its files. */
export function useWorkspace(): PdfWorkspace {
	const { pdf } = useServices();
	const [workspace] = useState(() => pdf.createWorkspace());
	useEffect(() => () => void workspace.clear(), [workspace]);
	return workspace;
}

/** Runs `operation` for each `key`, and cancels it when the key changes. */
export function useJobQuery<Result>(
	workspace: PdfWorkspace,
	key: unknown,
	operation: ((job: PdfJob) => Promise<Result>) | null,
): JobQuery<Result> {
	const [progressStore, startReporting] = useProgressStore();
	const query = useQuery({
		queryKey: ["pdfJob", workspace.directory, key],
		queryFn: operation
			? ({ signal }) => workspace.runJob(operation, startReporting(signal))
			: skipToken,
		structuralSharing: false,
		gcTime: 0,
	});
	const { error } = query;
	if (!(error instanceof AppError) || error.code !== "pdf.errors.passwordRequired") {
		return { query, progressStore, passwordRequest: null };
	}
	const documentId = String(error.values?.documentId);
	const passwordRequest: PasswordRequest = {
		documentId,
		name: String(error.values?.name),
		wasPasswordWrong: workspace.passwords.has(documentId),
		submitPassword(password) {
			workspace.passwords.set(documentId, password);
			void query.refetch();
		},
	};
	return { query, progressStore, passwordRequest };
}

export function useJobMutation<Variables>(
	runJob: (variables: Variables, options: TaskOptions) => Promise<unknown>,
): JobMutation<Variables> {
	const [progressStore, startReporting] = useProgressStore();
	const controller = useRef<AbortController | null>(null);
	const { mutate, isPending } = useMutation({
		mutationFn: (variables: Variables) =>
			runJob(variables, startReporting(controller.current?.signal)),
		onError(error) {
			if (hasErrorCode(error, "library.errors.cancelled")) return;
			showToast(getErrorMessage(error), "error");
		},
		onSettled() {
			controller.current = null;
		},
	});
	return {
		isRunning: isPending,
		progressStore,
		start(variables, onSuccess) {
			if (controller.current) return;
			controller.current = new AbortController();
			mutate(variables, { onSuccess });
		},
		cancel: () => controller.current?.abort(),
	};
}
