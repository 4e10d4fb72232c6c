export type BackupDevice = Record<never, never>;
