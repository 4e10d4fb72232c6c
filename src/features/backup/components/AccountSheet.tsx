import Unplug from "lucide-react-native/icons/unplug";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { useDisconnectDrive } from "@/hooks/backups";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { Notice } from "./Notice";

export function DisconnectRow({ onPress }: { onPress?(): void }): ReactElement {
	const { t } = useTranslation();
	const disconnection = useDisconnectDrive();

	function disconnectDrive(): void {
		disconnection.mutate();
		onPress?.();
	}

	return (
		<Row
			label={t("backup.drive.disconnect")}
			detail={t("backup.drive.disconnectDetail")}
			Icon={Unplug}
			isDestructive
			onPress={disconnectDrive}
		/>
	);
}

export function AccountSheet({ email, onClose }: OverlayProps & { email: string }): ReactElement {
	const { t } = useTranslation();
	return (
		<Sheet title={t("backup.drive.title")} onClose={onClose}>
			<Notice Icon={UserRound} title={email} details={[t("backup.drive.explanation.storage")]} />
			<DisconnectRow onPress={onClose} />
		</Sheet>
	);
}
