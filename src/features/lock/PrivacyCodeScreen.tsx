import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LockKeyholeOpen from "lucide-react-native/icons/lock-keyhole-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useCodeLength } from "@/hooks/lock";
import type { ScreenProps } from "@/navigation/routes";
import { BACKGROUND_TIMEOUT_SECONDS } from "@/services/lock/backgroundTimeout";

export function PrivacyCodeScreen({ navigation }: ScreenProps<"PrivacyCode">): ReactElement {
	const { t } = useTranslation();
	const hasCode = useCodeLength() !== null;

	return (
		<Screen>
			<Header title={t("lock.privacyCode")} />
			{hasCode ? (
				<EmptyState
					Icon={LockKeyhole}
					title={t("lock.overview.onTitle")}
					message={t("lock.overview.onMessage", { seconds: BACKGROUND_TIMEOUT_SECONDS })}
				>
					<Button
						label={t("lock.change.action")}
						onPress={() => navigation.navigate("EditCode", { action: "change" })}
					/>
					<Button
						label={t("lock.remove.action")}
						variant="secondary"
						onPress={() => navigation.navigate("EditCode", { action: "remove" })}
					/>
				</EmptyState>
			) : (
				<EmptyState
					Icon={LockKeyholeOpen}
					title={t("lock.overview.offTitle")}
					message={t("lock.overview.offMessage")}
				>
					<Button
						label={t("lock.set.action")}
						onPress={() => navigation.navigate("EditCode", { action: "set" })}
					/>
				</EmptyState>
			)}
		</Screen>
	);
}
