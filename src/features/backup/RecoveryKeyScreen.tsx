import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrentCodeForm } from "@/components/lock/CurrentCodeForm";
import { Header } from "@/components/ui/Header";
import { PendingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useCodeLength, useLockActions } from "@/hooks/lock";
import { RecoveryKeyCard } from "./components/RecoveryKeyCard";
import { useCurrentRecoveryKey } from "./hooks/encryption";

function CurrentKey(): ReactElement {
	const { t } = useTranslation();
	const query = useCurrentRecoveryKey();
	if (!query.data) return <PendingState query={query} />;
	return (
		<ScrollContent>
			<RecoveryKeyCard keyText={query.data.text} />
			<Text tone="muted">{t("archive.encryption.warning")}</Text>
		</ScrollContent>
	);
}

/** Shows the recovery key, after the privacy code if one is set. */
export function RecoveryKeyScreen(): ReactElement {
	const { t } = useTranslation();
	const lock = useLockActions();
	const hasCode = useCodeLength() !== null;
	const [isVerified, setIsVerified] = useState(false);

	async function verifyCode(code: string): Promise<boolean> {
		const isAccepted = await lock.verifyCode(code);
		setIsVerified(isAccepted);
		return isAccepted;
	}

	return (
		<Screen>
			<Header title={t("archive.encryption.key")} />
			{hasCode && !isVerified ? (
				<CurrentCodeForm title={t("lock.enterCurrentCode")} onSubmit={verifyCode} />
			) : (
				<CurrentKey />
			)}
		</Screen>
	);
}
