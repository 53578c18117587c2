/** A full season is under 1 MB. */
export const LARGEST_INPUT_MB = 16;
export const LARGEST_INPUT_BYTES = LARGEST_INPUT_MB * 1024 * 1024;
