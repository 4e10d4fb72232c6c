import { useNavigation } from "@react-navigation/native";
import Bug from "lucide-react-native/icons/bug";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useCodeLength, useLockActions } from "@/hooks/lock";
import { usePreference } from "@/hooks/preferences";
import { BACKGROUND_TIMEOUT_SECONDS } from "@/services/lock/backgroundTimeout";

export function PrivacySettingsSection(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const lock = useLockActions();
	const hasCode = useCodeLength() !== null;
	const [isMonitoringEnabled, setIsMonitoringEnabled] = usePreference("isMonitoringEnabled");

	return (
		<Section title={t("lock.privacy")}>
			<Row
				label={t("lock.privacyCode")}
				detail={
					hasCode ? t("lock.codeOn", { seconds: BACKGROUND_TIMEOUT_SECONDS }) : t("lock.codeOff")
				}
				Icon={LockKeyhole}
				hasChevron
				onPress={() => navigation.navigate("PrivacyCode")}
			/>
			{hasCode && <Row label={t("lock.lockNow")} Icon={KeyRound} onPress={() => lock.lockApp()} />}
			<SwitchRow
				label={t("lock.crashReports")}
				detail={t("lock.crashReportsDetail")}
				Icon={Bug}
				value={isMonitoringEnabled}
				onChange={setIsMonitoringEnabled}
			/>
		</Section>
	);
}
