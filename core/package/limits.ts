export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_PAGE_COUNT = 200;
