export type PrivacyRoutes = Record<never, never>;

export const PRIVACY_SCREENS = {};
