import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useGoBack } from "@/hooks/ui/useGoBack";
import { isDamageError } from "@/services/backup/archive/errors";
import { getRequiredKeyId } from "@/services/backup/encryption/recoveryKey";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { RecoveryKeyForm } from "./RecoveryKeyForm";

interface OpeningFailureProps {
	error: Error;
	onRetry(): void;
}

/** Asks for the recovery key, or says why the backup does not open. */
export function OpeningFailure({ error, onRetry }: OpeningFailureProps): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const keyId = getRequiredKeyId(error);
	if (keyId) return <RecoveryKeyForm keyId={keyId} onAccept={onRetry} />;

	const isPermanent =
		isDamageError(error) ||
		hasErrorCode(error, "archive.errors.tooNew") ||
		hasErrorCode(error, "backup.errors.backupNotFound") ||
		hasErrorCode(error, "backup.errors.reconnectRequired");
	return (
		<EmptyState
			Icon={CircleAlert}
			title={getErrorMessage(error)}
			message={t("backup.status.libraryUnchanged")}
		>
			{isPermanent ? (
				<Button label={t("archive.restore.backToList")} onPress={goBack} />
			) : (
				<Button label={t("common.retry")} onPress={() => onRetry()} />
			)}
		</EmptyState>
	);
}
