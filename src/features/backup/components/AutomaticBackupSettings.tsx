import Signal from "lucide-react-native/icons/signal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useBackupSettings } from "@/hooks/backups";
import { AutomaticBackupSwitch } from "./AutomaticBackupSwitch";

export function AutomaticBackupSettings(): ReactElement {
	const { t } = useTranslation();
	const [settings, updateSettings] = useBackupSettings();
	return (
		<>
			<AutomaticBackupSwitch
				value={settings.isAutomatic === true}
				onChange={(isAutomatic) => updateSettings({ isAutomatic })}
			/>
			{settings.isAutomatic && (
				<SwitchRow
					label={t("backup.automatic.mobileData")}
					detail={t("backup.automatic.mobileDataDetail")}
					Icon={Signal}
					value={settings.allowsMobileData}
					onChange={(allowsMobileData) => updateSettings({ allowsMobileData })}
				/>
			)}
		</>
	);
}
