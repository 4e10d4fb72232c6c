/** The extensions of the files that can be imported. */
export const EXTENSION_PATTERN = /\.(pdf|jpe?g|jpe|jfif|png|webp|hei[cf]|hif)$/i;
