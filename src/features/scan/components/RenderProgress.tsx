import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { listFullImages } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";

/** Renders nothing once all pages have their full-size image. */
export function RenderProgress({ pages }: { pages: DraftPage[] }): ReactElement | null {
	const { t } = useTranslation();
	const renderedCount = listFullImages(pages).length;
	if (renderedCount === pages.length) return null;
	return <ProgressBar label={t("scan.save.preparing")} fraction={renderedCount / pages.length} />;
}
