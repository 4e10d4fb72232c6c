import type { BackupDevice } from "@/device/backup/types";
import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { PrivacyDevice } from "@/device/privacy/types";
import type { ServiceContext } from "@/services/types";
import type { BackupCoverage } from "./BackupCoverage";
import type { BackupIndex } from "./BackupIndex";
import type { BackupSettingsStore } from "./backupSettingsStore";
import type { BackupStatusStore } from "./backupStatusStore";
import type { BackupEncryption } from "./encryption/BackupEncryption";
import type { JobRunner } from "./JobRunner";
import type { BackupReviewStore } from "./reviewStore";
import type { TransferStore } from "./transferStore";

export type BackupContext = ServiceContext<
	CoreDevice & MediaDevice & BackupDevice & Pick<PrivacyDevice, "subscribeToForeground">
>;

/** What the Drive flows and the file flows share. */
export interface BackupDependencies extends BackupContext {
	status: BackupStatusStore;
	settings: BackupSettingsStore;
	transfers: TransferStore;
	index: BackupIndex;
	coverage: BackupCoverage;
	review: BackupReviewStore;
	jobs: JobRunner;
	encryption: BackupEncryption;
}
