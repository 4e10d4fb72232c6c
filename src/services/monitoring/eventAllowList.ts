import type { Exception, StackFrame } from "@sentry/react-native";
import type { MonitoringEvent } from "@/device/privacy/types";
import { AppError } from "@/utils/AppError";

const APP_EVENTS = ["app_launched", "backup_completed", "backup_failed"] as const;
const ERROR_TYPES = ["AppError", "RangeError", "ReferenceError", "SyntaxError", "TypeError"];
const BUNDLE_NAMES = ["index.android.bundle", "main.jsbundle"];

export type AppEvent = (typeof APP_EVENTS)[number];

// Sentry parses frames from `error.stack`, which starts with the message. Any text in a frame can
// therefore come from a document name, and only positions in the bundle are kept.
function rebuildFrame({ filename, lineno, colno = 0 }: StackFrame): StackFrame[] {
	const bundleName = BUNDLE_NAMES.find((name) => filename?.endsWith(name));
	if (!bundleName) return [];
	// Hermes reports a zero-based bytecode offset, and Sentry expects a one-based column.
	return [{ filename: `app:///${bundleName}`, lineno, colno: colno + 1, in_app: true }];
}

function rebuildException({ type, stacktrace, mechanism }: Exception, error: unknown): Exception {
	return {
		type: ERROR_TYPES.find((allowedType) => allowedType === type) ?? "Error",
		value: error instanceof AppError ? error.code : undefined,
		stacktrace: { frames: stacktrace?.frames?.flatMap(rebuildFrame) },
		mechanism: { type: "generic", handled: mechanism?.handled !== false },
	};
}

/**
 * Builds a new event from constants, numbers and the build's identifiers. Returns null when `event`
 * is neither an error nor one of `APP_EVENTS`.
 */
export function rebuildEvent(event: MonitoringEvent, error: unknown): MonitoringEvent | null {
	const { type, event_id, timestamp, level, release, dist } = event;
	const metadata = { type, event_id, timestamp, level, release, dist, platform: "javascript" };
	const exception = event.exception?.values?.[0];
	if (exception)
		return { ...metadata, exception: { values: [rebuildException(exception, error)] } };
	const message = APP_EVENTS.find((appEvent) => appEvent === event.message);
	return message ? { ...metadata, message } : null;
}
