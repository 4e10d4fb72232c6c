import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StoreApi, useStore } from "zustand";
import { ProgressBar } from "@/components/ui/ProgressBar";

export function SaveProgress({
	indexStore,
	total,
}: {
	indexStore: StoreApi<number>;
	total: number;
}): ReactElement {
	const { t } = useTranslation();
	const index = useStore(indexStore);
	return (
		<ProgressBar
			label={t("importing.saving", { position: index + 1, total })}
			fraction={index / total}
		/>
	);
}
