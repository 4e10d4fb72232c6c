export type MediaDevice = Record<never, never>;
