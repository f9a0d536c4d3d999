const MEGABYTE = 1_000_000;

export const MAX_ABC_BYTES = 200_000;
export const MAX_METADATA_BYTES = 100_000;
export const MAX_MXL_BYTES = 2 * MEGABYTE;
/** Applies to a .musicxml file and to the unpacked score of an .mxl file. */
export const MAX_MUSIC_XML_BYTES = 10 * MEGABYTE;
export const MAX_SCAN_BYTES = 30 * MEGABYTE;
export const MAX_SCAN_PIXELS = 65_000_000;
export const MAX_PAGE_COUNT = 40;
export const MAX_STORED_SCAN_BYTES = 500_000;
/** A B-tree entry has 2,704 bytes, and one of scores_order_index also holds the filter tags. */
export const MAX_SEARCH_TEXT_BYTES = 1500;
