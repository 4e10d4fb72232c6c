export function PrivacySettingsSection(): null {
	return null;
}
