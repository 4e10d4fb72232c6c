export function ScanSettingsSection(): null {
	return null;
}
