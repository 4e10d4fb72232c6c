import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PasswordForm } from "@/components/pages/PasswordForm";
import { EmptyState } from "@/components/ui/EmptyState";
import type { PdfLoading } from "../hooks/usePdfLoading";

interface PdfErrorStateProps {
	pdf: PdfLoading;
	isDamaged: boolean;
}

/** Takes the position of the pages of a PDF that did not open. */
export function PdfErrorState({ pdf, isDamaged }: PdfErrorStateProps): ReactElement {
	const { t } = useTranslation();
	if (isDamaged) {
		return (
			<EmptyState Icon={FileX} title={t("viewer.damagedFile")} message={t("viewer.damageAdvice")} />
		);
	}
	if (pdf.error === "passwordRequired") {
		return (
			<PasswordForm wasPasswordWrong={pdf.password !== undefined} onSubmit={pdf.submitPassword} />
		);
	}
	return (
		<EmptyState
			Icon={FileX}
			title={t("viewer.cannotShowPdf")}
			message={t("viewer.openElsewhere")}
		/>
	);
}
