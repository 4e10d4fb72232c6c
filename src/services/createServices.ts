import { t } from "i18next";
import type { Device } from "@/device/types";
import { BackupService } from "./backup/BackupService";
import { ImportService } from "./import/ImportService";
import { Launcher } from "./launch/Launcher";
import { Library } from "./library/Library";
import { LibraryMaintenance } from "./library/LibraryMaintenance";
import { LockService } from "./lock/LockService";
import { ResetService } from "./lock/ResetService";
import { MonitoringService } from "./monitoring/MonitoringService";
import { PdfService } from "./pdf/PdfService";
import { createPreferencesStore } from "./preferencesStore";
import { ScanService } from "./scan/ScanService";
import { DocumentSharing } from "./share/DocumentSharing";
import { ShareService } from "./share/ShareService";
import { SearchService } from "./text/search/SearchService";
import { TextService } from "./text/TextService";
import type { LifecycleParticipant, ServiceContext } from "./types";

export interface Services extends ServiceContext {
	monitoring: MonitoringService;
	text: TextService;
	search: SearchService;
	scan: ScanService;
	importer: ImportService;
	pdf: PdfService;
	sharing: ShareService;
	documentSharing: DocumentSharing;
	backup: BackupService;
	lock: LockService;
	launcher: Launcher;
}

export function createServices(device: Device): Services {
	const preferences = createPreferencesStore(device.keyValueStore);
	const monitoring = new MonitoringService({ device, preferences });
	const context: ServiceContext = {
		device,
		library: new Library(device, (key) => t(`library.predefined.${key}`)),
		preferences,
		reportError: (error) => monitoring.reportError(error),
	};
	const lock = new LockService(context);
	const text = new TextService(context, lock);
	const search = new SearchService(context.library);
	const scan = new ScanService(context);
	const importer = new ImportService(context);
	const pdf = new PdfService({ ...context, text });
	const sharing = new ShareService(context);
	const documentSharing = new DocumentSharing(sharing, pdf);
	const backup = new BackupService(context, sharing);
	backup.automatic.startScheduling(lock.state);
	const reset = new ResetService(context, lock);
	const participants: LifecycleParticipant[] = [
		new LibraryMaintenance(context),
		text,
		pdf,
		sharing,
		documentSharing,
		scan,
		importer,
		backup,
	];
	const launcher = new Launcher({ ...context, lock, reset, monitoring }, participants);
	return {
		...context,
		monitoring,
		text,
		search,
		scan,
		importer,
		pdf,
		sharing,
		documentSharing,
		backup,
		lock,
		launcher,
	};
}
