export const PROBE_TIMEOUT_MS = 3000;
export const PROBE_INTERVAL_MS = 15000;
export const DENIED_PROBE_INTERVAL_MS = 2000;
export const OFFLINE_DISPLAY_DELAY_MS = 2000;

export const COMMAND_TIMEOUT_MS = 3000;
export const DOWNLOAD_TIMEOUT_MS = 10000;
// Below TCP's first retransmission (1 s), so a key pressed during an outage cannot arrive after it.
export const COMMAND_GRACE_PERIOD_MS = 750;
export const STATUS_REFRESH_DELAY_MS = 1200;

export const HOLD_THRESHOLD_MS = 350;
export const LONG_PRESS_DURATION_MS = 500;
export const KEY_REPEAT_INTERVAL_MS = 150;
export const RELEASE_SEARCH_TIMEOUT_MS = 10 * 60 * 1000;

export const SCAN_DURATION_MS = 8000;
export const ADDRESS_POLL_INTERVAL_MS = 2000;
// Delay after each M-SEARCH datagram. The last value repeats.
export const SSDP_INTERVALS_MS = [100, 200, 400, 800, 1500, 2000, 4000];
// A device at its known address usually answers within this delay, so no multicast is sent.
export const RECONNECT_SSDP_DELAY_MS = 300;
export const SWEEP_DELAY_MS = 500;
export const SWEEP_REQUEST_TIMEOUT_MS = 750;
export const SWEEP_WORKER_STAGGER_MS = 6;
// Start-to-start intervals of repeated sweeps. The last value repeats.
export const SWEEP_INTERVALS_MS = [10000, 15000, 20000, 25000, 30000, 45000, 60000];
export const DIAGNOSIS_SEARCH_TIMEOUT_MS = 4500;
export const UDP_TIMEOUT_MS = 1000;

export const WAKE_TIMEOUT_MS = 20000;
export const WAKE_INTERVAL_MS = 1000;
export const WAKE_CONFIRMATION_TIMEOUT_MS = 8000;

export const ICON_QUIET_PERIOD_MS = 1000;
export const LAST_SEEN_PRECISION_MS = 10 * 60 * 1000;
export const KEEP_AWAKE_IDLE_TIMEOUT_MS = 5 * 60 * 1000;
export const TOAST_DURATION_MS = 2200;
export const LONG_TOAST_DURATION_MS = 7000;
