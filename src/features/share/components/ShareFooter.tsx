import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import type { PreparedShare } from "@/services/share/types";
import { SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { formatDecimalBytes } from "../decimalSizes";
import type { JobQuery } from "../hooks/jobs";
import { useSendShare } from "../hooks/preparedShares";
import { JobProgress } from "./JobProgress";
import { Note } from "./Note";

interface ShareFooterProps {
	workspace: PdfWorkspace;
	preparation: JobQuery<PreparedShare>;
	onEnterPassword(): void;
}

function ShareSummary({ files, sizeBytes, isWithinLimit }: PreparedShare): ReactElement {
	const { t } = useTranslation();
	const size = formatDecimalBytes(sizeBytes);
	const fileKind = files[0].mimeType === "application/pdf" ? "pdf" : "pictures";
	return (
		<>
			{files.some((file) => file.losesPassword) && <Note message={t("pdf.notes.noPassword")} />}
			{files.some((file) => file.losesSignature) && <Note message={t("pdf.notes.noSignature")} />}
			{!isWithinLimit && <Note message={t("sharing.shareAs.cannotFit", { size })} />}
			<Text variant="strong" tone={isWithinLimit ? "text" : "warning"} isCentered>
				{t(`sharing.shareAs.${fileKind}Summary`, { count: files.length, size })}
			</Text>
		</>
	);
}

/** The progress or the result of the preparation, above the Share button. */
export function ShareFooter({
	workspace,
	preparation: { query, progressStore, passwordRequest },
	onEnterPassword,
}: ShareFooterProps): ReactElement {
	const { t } = useTranslation();
	const sending = useSendShare(workspace);
	const { data: share, error } = query;

	function renderButton(): ReactElement {
		if (passwordRequest) {
			return <Button label={t("sharing.shareAs.enterPassword")} onPress={onEnterPassword} />;
		}
		if (error) {
			return (
				<Button label={t("common.retry")} variant="secondary" onPress={() => query.refetch()} />
			);
		}
		return (
			<Button
				label={t("common.share")}
				disabled={!share}
				isBusy={sending.isRunning}
				onPress={() => share && sending.start(share)}
			/>
		);
	}

	return (
		<>
			<View aria-live={query.isPending ? "off" : "polite"} style={styles.status}>
				{query.isPending && <JobProgress store={progressStore} />}
				{error && <Note message={getErrorMessage(error)} />}
				{passwordRequest?.wasPasswordWrong && <Note message={t("viewer.password.wrong")} />}
				{share && <ShareSummary {...share} />}
			</View>
			{renderButton()}
		</>
	);
}

const styles = StyleSheet.create({
	status: { minHeight: TOUCH_SIZE, justifyContent: "center", gap: SPACING.sm },
});
