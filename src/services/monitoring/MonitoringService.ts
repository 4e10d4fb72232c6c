import type { MonitoringClient, PrivacyDevice } from "@/device/privacy/types";
import type { ServiceContext } from "@/services/types";
import { type AppEvent, rebuildEvent } from "./eventAllowList";

type MonitoringContext = Omit<
	ServiceContext<Pick<PrivacyDevice, "startMonitoringClient">>,
	"library" | "reportError"
>;

/** Sends anonymous crashes and events, when the build has a DSN and the user has not opted out. */
export class MonitoringService {
	private client?: Promise<MonitoringClient>;

	constructor(private readonly context: MonitoringContext) {}

	/** Reports the launch and, from then on, uncaught errors. */
	startReporting(): void {
		this.trackEvent("app_launched");
		// Starts the client when the user turns reports on later.
		this.context.preferences.subscribe(() => this.runWithClient(() => {}));
	}

	reportError(error: unknown): void {
		this.runWithClient((client) => client.captureException(error));
	}

	trackEvent(appEvent: AppEvent): void {
		this.runWithClient((client) => client.captureMessage(appEvent));
	}

	private isEnabled(): boolean {
		return this.context.preferences.getState().isMonitoringEnabled;
	}

	private runWithClient(task: (client: MonitoringClient) => void): void {
		if (!this.isEnabled()) return;
		// The client's handlers for uncaught errors stay installed after an opt-out.
		this.client ??= this.context.device.startMonitoringClient?.((event, error) =>
			this.isEnabled() ? rebuildEvent(event, error) : null,
		);
		// A monitoring failure must not affect the user, and there is nowhere to report it.
		this.client?.then(task).catch(() => undefined);
	}
}
