import { RestoreScreen } from "@/screens/RestoreScreen";

export type BackupRoutes = { Restore: undefined };

export const BACKUP_SCREENS = { Restore: RestoreScreen };
