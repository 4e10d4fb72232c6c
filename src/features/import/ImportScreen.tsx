import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { LoadingState } from "@/components/ui/PendingState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useGoBack } from "@/hooks/ui/useGoBack";
import type { ScreenProps } from "@/navigation/routes";
import { ImportForm } from "./components/ImportForm";
import { RejectedFileList } from "./components/RejectedFileList";
import { useImportBatch } from "./hooks/useImportBatch";

function ImportContent({ route }: ScreenProps<"Import">): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const { files, origin } = route.params;
	const { preparedCount, result } = useImportBatch(files);
	if (result && result.entries.length > 0) return <ImportForm {...result} origin={origin} />;

	const total = files.length;
	const progressLabel = t("importing.reading", {
		position: Math.min(preparedCount + 1, total),
		total,
	});
	return (
		<>
			<Header title={t("importing.title")} />
			{result ? (
				<ScrollContent footer={<Button label={t("common.close")} onPress={goBack} />}>
					<RejectedFileList files={result.rejectedFiles} />
				</ScrollContent>
			) : (
				<ScrollContent
					footer={<ProgressBar label={progressLabel} fraction={preparedCount / total} />}
				>
					<LoadingState />
				</ScrollContent>
			)}
		</>
	);
}

export function ImportScreen(props: ScreenProps<"Import">): ReactElement {
	return (
		<>
			<Screen>
				<ImportContent {...props} />
			</Screen>
		</>
	);
}
