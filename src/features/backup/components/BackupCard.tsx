import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import {
	type BackupDescription,
	formatBackupContent,
	formatBackupTime,
} from "@/components/backup/formatBackup";
import { Section } from "@/components/ui/Section";
import { Notice } from "./Notice";

/** Shows the backups that a dialog asks about. */
export function BackupCard({ backups }: { backups: BackupDescription[] }): ReactElement {
	return (
		<Section>
			{backups.map((backup) => (
				<Notice
					key={backup.createdAt}
					Icon={Archive}
					tone="link"
					title={formatBackupTime(backup.createdAt)}
					details={[formatBackupContent(backup), ...(backup.deviceName ? [backup.deviceName] : [])]}
				/>
			))}
		</Section>
	);
}
