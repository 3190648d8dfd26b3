export const MAX_PENDING_ITEM_COUNT = 20;
export const MAX_CONSECUTIVE_FAILURE_COUNT = 2;
export const MAX_TEXT_LENGTH = 256;
export const MAX_QUERY_LENGTH = 100;
export const MAX_DEVICE_NAME_LENGTH = 100;
export const MAX_RECENT_SEARCH_COUNT = 10;
export const MAX_RECENT_APP_COUNT = 4;
export const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
export const MAX_APP_COUNT = 1000;
export const MAX_CHANNEL_COUNT = 5000;
export const MAX_SCAN_DEVICE_COUNT = 100;
// Android's HTTP client runs 64 requests at a time; the other 8 stay free for keys and probes.
export const SWEEP_CONCURRENCY = 56;
export const SWIPE_STEP_DISTANCE = 40;
