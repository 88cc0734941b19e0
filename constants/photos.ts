export const JPEG_QUALITY_PERCENT = 85;
