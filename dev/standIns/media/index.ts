import type { MediaDevice } from "@/device/media/types";

export const mediaDevice: MediaDevice = {};
