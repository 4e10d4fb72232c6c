import type { ReactElement } from "react";
import { BackupSettingsSection } from "@/features/backup/components/BackupSettingsSection";
import { PrivacySettingsSection } from "@/features/lock/components/PrivacySettingsSection";
import { ScanSettingsSection } from "@/features/scan/components/ScanSettingsSection";
import { TextSettingsSection } from "@/features/search/components/TextSettingsSection";
import { StorageSection } from "@/features/settings/components/StorageSection";
import { SettingsScreen } from "@/features/settings/SettingsScreen";

/** Combines the settings of all features, which do not import each other. */
export function SettingsRoute(): ReactElement {
	return (
		<SettingsScreen>
			<PrivacySettingsSection />
			<BackupSettingsSection />
			<StorageSection />
			<ScanSettingsSection />
			<TextSettingsSection />
		</SettingsScreen>
	);
}
