import type { MediaDevice } from "./types";

export const mediaDevice: MediaDevice = {};
