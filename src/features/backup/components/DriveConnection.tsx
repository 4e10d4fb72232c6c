import Cloud from "lucide-react-native/icons/cloud";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { useBackupStatus } from "@/hooks/backups";
import { useDevice } from "@/hooks/useDevice";
import { DisconnectRow } from "./AccountSheet";
import { Notice } from "./Notice";

interface DriveConnectionProps extends PropsWithChildren {
	connectDetail: string;
	onConnect(): void;
}

/** Renders `children` while Drive is connected, and otherwise the step that is missing. */
export function DriveConnection({
	connectDetail,
	onConnect,
	children,
}: DriveConnectionProps): ReactNode {
	const { t } = useTranslation();
	const { backupServerUrl } = useDevice();
	const { backupAccountEmail, isReconnectRequired } = useBackupStatus();

	if (!backupServerUrl) return <Notice Icon={CloudOff} title={t("backup.errors.notSetUp")} />;
	if (backupAccountEmail && !isReconnectRequired) return children;
	return (
		<>
			<Row
				label={t(isReconnectRequired ? "backup.drive.reconnect" : "backup.drive.connect")}
				detail={backupAccountEmail ?? connectDetail}
				Icon={isReconnectRequired ? CloudAlert : Cloud}
				hasChevron
				onPress={() => onConnect()}
			/>
			{isReconnectRequired && <DisconnectRow />}
		</>
	);
}
