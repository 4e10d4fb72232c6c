import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PasswordForm } from "@/components/pages/PasswordForm";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SPACING } from "@/theme/tokens";
import { AppError } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import type { JobQuery, PasswordRequest } from "../hooks/jobs";
import { JobProgress } from "./JobProgress";

export function PasswordPrompt({ request }: { request: PasswordRequest }): ReactElement {
	const { t } = useTranslation();
	return (
		<PasswordForm
			key={request.documentId}
			title={t("pdf.errors.passwordRequired", { name: request.name })}
			wasPasswordWrong={request.wasPasswordWrong}
			onSubmit={request.submitPassword}
		/>
	);
}

/** Takes the position of documents that are not open yet: progress, a password form or an error. */
export function OpeningState({ opening }: { opening: JobQuery<unknown> }): ReactElement {
	const { t } = useTranslation();
	const { query, progressStore, passwordRequest } = opening;
	if (passwordRequest) return <PasswordPrompt request={passwordRequest} />;
	if (!query.error) {
		return (
			<View style={styles.progress}>
				<JobProgress store={progressStore} />
			</View>
		);
	}
	const isPermanent = query.error instanceof AppError && query.error.code.startsWith("pdf.");
	return (
		<EmptyState
			Icon={CircleAlert}
			title={t("pdf.cannotOpen")}
			message={getErrorMessage(query.error)}
		>
			{!isPermanent && <Button label={t("common.retry")} onPress={() => query.refetch()} />}
		</EmptyState>
	);
}

const styles = StyleSheet.create({
	progress: { flex: 1, justifyContent: "center", padding: SPACING.xl },
});
