export const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/** How long a scan waits for the server's decision. With its storage writes, that is about 1 s. */
export const LIVE_DECISION_TIMEOUT_MS = 900;
/** How long a QR code must be out of view before it is read again. */
export const CODE_REREAD_DELAY_MS = 3_000;

export const SYNC_INTERVAL_MS = 30_000;
/** The shortest interval between two feed requests that socket events prompt. */
export const MIN_PULL_INTERVAL_MS = 600;
/** A phone's own scan prompts a read too, and its card must render first. */
export const FIRST_PULL_DELAY_MS = 100;
export const MIN_BACKOFF_MS = 2_000;
export const MAX_BACKOFF_MS = 300_000;
export const MAX_OPERATION_ATTEMPTS = 10;

export const CODE_RESEND_DELAY_SECONDS = 30;
