import { useMutation } from "@tanstack/react-query";
import Unplug from "lucide-react-native/icons/unplug";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/utils/toastStore";
import { Notice } from "./Notice";

export function AccountSheet({ email, onClose }: OverlayProps & { email: string }): ReactElement {
	const { t } = useTranslation();
	const { backup } = useServices();
	const disconnection = useMutation({
		mutationFn: () => backup.disconnectDrive(),
		onMutate: () => onClose(),
		onSuccess: () => showToast(t("backup.drive.disconnected")),
	});
	return (
		<Sheet title={t("backup.drive.title")} onClose={onClose}>
			<Notice Icon={UserRound} title={email} details={[t("backup.drive.explanation.storage")]} />
			<Row
				label={t("backup.drive.disconnect")}
				detail={t("backup.drive.disconnectDetail")}
				Icon={Unplug}
				isDestructive
				onPress={() => disconnection.mutate()}
			/>
		</Sheet>
	);
}
