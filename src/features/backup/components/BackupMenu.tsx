import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatBackupTime } from "@/components/backup/formatBackup";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useKeepBackup, useTrashBackup } from "@/hooks/backups";
import type { OpenOverlay, OverlayProps } from "@/hooks/ui/useOverlay";
import { type BackupChain, summarizeChain } from "@/services/backup/chains";
import { BackupCard } from "./BackupCard";

interface ChainProps extends OverlayProps {
	chain: BackupChain;
}

function DeleteBackupDialog({ chain, onClose }: ChainProps): ReactElement {
	const { t } = useTranslation();
	const deletion = useTrashBackup();
	return (
		<ConfirmDialog
			title={t("backup.list.deleteTitle")}
			message={t("backup.list.deleteMessage", { count: chain.points.length - 1 })}
			confirmLabel={t("common.delete")}
			isDestructive
			isBusy={deletion.isPending}
			onConfirm={() => deletion.mutate(chain, { onSuccess: onClose })}
			onClose={onClose}
		>
			<BackupCard backups={[summarizeChain(chain)]} />
		</ConfirmDialog>
	);
}

export function BackupMenu({
	chain,
	openOverlay,
	onClose,
}: ChainProps & { openOverlay: OpenOverlay }): ReactElement {
	const { t } = useTranslation();
	const keeping = useKeepBackup();
	const isKept = chain.full?.isKept === true;
	const keepItem: MenuItem = {
		label: t(isKept ? "backup.list.stopKeeping" : "backup.pruning.keep"),
		detail: t(isKept ? "backup.list.stopKeepingDetail" : "backup.list.keepDetail"),
		Icon: isKept ? PinOff : Pin,
		onPress: () => keeping.mutate({ id: chain.id, isKept: !isKept }),
	};
	const deleteItem: MenuItem = {
		label: t("common.delete"),
		Icon: Trash,
		isDestructive: true,
		onPress: () => openOverlay(DeleteBackupDialog, { chain }),
	};
	return (
		<MenuSheet
			title={formatBackupTime(chain.points[0].createdAt)}
			items={chain.full ? [keepItem, deleteItem] : [deleteItem]}
			onClose={onClose}
		/>
	);
}
