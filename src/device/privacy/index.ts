import type { PrivacyDevice } from "./types";

export const privacyDevice: PrivacyDevice = {};
