import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect, useRef } from "react";
import { useIsReadingEnabled } from "@/hooks/texts";
import { useServices } from "@/hooks/useServices";
import type { Document } from "@/services/library/types";
import { hideToast, showToast } from "@/utils/toastStore";

/** Returns a function that reads any unread pages of a document and copies all of its text. */
export function useCopyText(): (document: Document) => void {
	const { device, search, text } = useServices();
	const isReadingEnabled = useIsReadingEnabled();
	const controllerRef = useRef<AbortController>(null);
	// After the user has left, a late result would replace what they have copied since.
	useEffect(() => () => controllerRef.current?.abort(), []);

	async function copyText({ id }: Document): Promise<void> {
		if (!isReadingEnabled) return showToast(t("text.switchedOff"), "error");
		controllerRef.current?.abort();
		controllerRef.current = new AbortController();
		const { signal } = controllerRef.current;
		await text.readDocument(id, {
			signal,
			onProgress: (readCount, totalCount) =>
				showToast(t("text.settings.progress", { readCount, totalCount }), "progress"),
		});
		if (signal.aborted) return hideToast();
		const documentText = await search.getDocumentText(id);
		if (documentText === "") return showToast(t("text.copy.noText"), "error");
		await device.copyToClipboard(documentText);
		showToast(t("text.copy.done"));
	}

	return useMutation({ mutationFn: copyText }).mutate;
}
