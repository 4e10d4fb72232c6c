import type { ThemeSetting } from "@/theme/palettes";

export interface WindowDevice {
	/** Sets the appearance of what the system draws for the app: keyboard, pickers and sheets. */
	applyNativeTheme(theme: ThemeSetting): void;
	isScreenReaderEnabled(): Promise<boolean>;
}
