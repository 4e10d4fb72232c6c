import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useBackupSettings } from "@/hooks/backups";

export function AutomaticBackupSwitch(props: {
	value: boolean;
	onChange(value: boolean): void;
}): ReactElement {
	const { t } = useTranslation();
	const [{ allowsMobileData }] = useBackupSettings();
	return (
		<SwitchRow
			label={t("backup.automatic.label")}
			detail={t(allowsMobileData ? "backup.automatic.detail" : "backup.automatic.wifiDetail")}
			Icon={RefreshCw}
			{...props}
		/>
	);
}
