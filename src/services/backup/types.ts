import type { BackupDevice } from "@/device/backup/types";
import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { ServiceContext } from "@/services/types";
import type { BackupStatusStore } from "./backupStatusStore";
import type { BackupEncryption } from "./encryption/BackupEncryption";
import type { JobRunner } from "./JobRunner";
import type { BackupReviewStore } from "./reviewStore";
import type { StagingArea } from "./StagingArea";

export type BackupContext = ServiceContext<CoreDevice & MediaDevice & BackupDevice>;

/** What the Drive flows and the file flows share. */
export interface BackupDependencies extends BackupContext {
	status: BackupStatusStore;
	review: BackupReviewStore;
	jobs: JobRunner;
	encryption: BackupEncryption;
	staging: StagingArea;
}
