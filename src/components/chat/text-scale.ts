/** The largest scale of text that shares one line with buttons or with a name. */
export const MAX_COMPACT_TEXT_SCALE = 1.4;
