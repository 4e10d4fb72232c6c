export function BackupSettingsSection(): null {
	return null;
}
