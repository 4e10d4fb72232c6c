import type { ErrorEvent } from "@sentry/react-native";
import type { ComponentType } from "react";

/** Both times are in milliseconds. */
export interface Clock {
	/** Advances during device sleep, but the user can set it. */
	getWallTime(): number;
	/** Cannot be set, but stops during device sleep and may restart from zero between launches. */
	getMonotonicTime(): number;
}

export type MonitoringEvent = ErrorEvent;

/** Returns the event to send in place of `event`, or null to send nothing. */
export type MonitoringFilter = (event: MonitoringEvent, error: unknown) => MonitoringEvent | null;

export interface MonitoringClient {
	captureException(error: unknown): void;
	captureMessage(message: string): void;
}

export interface PrivacyDevice {
	clock: Clock;
	/** `listener` may receive the same value twice in a row. */
	subscribeToForeground(listener: (isInForeground: boolean) => void): void;
	playErrorHaptic(): Promise<void>;
	/** Keeps the window's content out of the app switcher while it is mounted. */
	AppSwitcherProtection: ComponentType;
	/** Excludes a `FileSystem` directory, which must exist, from the system's cloud backup. */
	excludeFromSystemBackup(path: string): Promise<void>;
	/** Also installs the handlers for uncaught errors. Null when the build has no DSN. */
	startMonitoringClient: ((filterEvent: MonitoringFilter) => Promise<MonitoringClient>) | null;
}
