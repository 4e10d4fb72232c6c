import { useMutation } from "@tanstack/react-query";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import type { PagerHandle, PdfError } from "@/device/media/types";
import { useServices } from "@/hooks/useServices";
import type { DocumentWithPages } from "@/services/library/types";
import { useIsPageDamaged } from "../hooks/useIsPageDamaged";
import { PagerLayout } from "./PagerLayout";
import { PasswordForm } from "./PasswordForm";

export function PdfPages({ document }: { document: DocumentWithPages }): ReactElement {
	const { t } = useTranslation();
	const { device, library } = useServices();
	const pagerRef = useRef<PagerHandle>(null);
	const [currentIndex, setCurrentIndex] = useState(0);
	const [loadedPageCount, setLoadedPageCount] = useState<number>();
	const [password, setPassword] = useState<string>();
	const [error, setError] = useState<PdfError>();
	const [file] = document.pages;
	const isDamaged = useIsPageDamaged(file);
	// A failure needs no message: the count is recorded again when the document is next opened.
	const pageCountUpdate = useMutation({
		mutationFn: (pageCount: number) => library.documents.setPdfPageCount(document.id, pageCount),
		onError: undefined,
	});

	function recordPageCount(pageCount: number): void {
		setLoadedPageCount(pageCount);
		if (pageCount !== document.pageCount) pageCountUpdate.mutate(pageCount);
	}

	function submitPassword(enteredPassword: string): void {
		setPassword(enteredPassword);
		setError(undefined);
	}

	if (error && isDamaged) {
		return (
			<EmptyState Icon={FileX} title={t("viewer.damagedFile")} message={t("viewer.damageAdvice")} />
		);
	}
	if (error === "unreadable") {
		return (
			<EmptyState
				Icon={FileX}
				title={t("viewer.cannotShowPdf")}
				message={t("viewer.openElsewhere")}
			/>
		);
	}
	if (error === "passwordRequired") {
		return <PasswordForm wasPasswordWrong={password !== undefined} onSubmit={submitPassword} />;
	}
	const hasPreviews = loadedPageCount !== undefined && password === undefined;
	return (
		<PagerLayout
			pageCount={loadedPageCount ?? document.pageCount}
			currentIndex={currentIndex}
			damageMessage={isDamaged ? t("viewer.damagedFile") : undefined}
			renderPreview={(pageIndex, size) =>
				hasPreviews && (
					<device.PdfPagePreview path={file.filePath} pageIndex={pageIndex} size={size} />
				)
			}
			onSelect={(pageIndex) => pagerRef.current?.showPage(pageIndex)}
		>
			<device.PdfPager
				ref={pagerRef}
				path={file.filePath}
				password={password}
				onLoad={recordPageCount}
				onPageChange={setCurrentIndex}
				onError={setError}
			/>
		</PagerLayout>
	);
}
