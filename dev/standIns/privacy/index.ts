import type { PrivacyDevice } from "@/device/privacy/types";

export const privacyDevice: PrivacyDevice = {};
