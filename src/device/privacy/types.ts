export type PrivacyDevice = Record<never, never>;
