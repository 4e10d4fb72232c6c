import DatabaseZap from "lucide-react-native/icons/database-zap";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";

interface RecoveryScreenProps {
	error: Error;
	onRetry(): void;
	onRestore(): void;
}

export function RecoveryScreen({ error, onRetry, onRestore }: RecoveryScreenProps): ReactElement {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);

	function confirmRestore(): void {
		setIsConfirming(false);
		onRestore();
	}

	return (
		<Screen>
			<EmptyState
				Icon={DatabaseZap}
				title={t("library.recovery.title")}
				message={getErrorMessage(error)}
			>
				<ButtonRow>
					<Button label={t("common.retry")} onPress={onRetry} />
					{hasErrorCode(error, "library.errors.databaseUnavailable") && (
						<Button
							label={t("common.restore")}
							variant="secondary"
							onPress={() => setIsConfirming(true)}
						/>
					)}
				</ButtonRow>
			</EmptyState>
			{isConfirming && (
				<ConfirmDialog
					title={t("library.recovery.confirmTitle")}
					message={t("library.recovery.confirmMessage")}
					confirmLabel={t("library.recovery.confirm")}
					onConfirm={confirmRestore}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Screen>
	);
}
