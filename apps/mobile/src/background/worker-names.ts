/** What a page and the service worker call things. Either may be a release older than the other. */

/** Held by whoever may read and write the records. */
export const RECORDS_LOCK = 'fleet-tyres-records';

/** Held by a running page for as long as it has something to send. */
export const SENDING_LOCK = 'fleet-tyres-sending';

export const SYNC_TAG = 'outbox';

/** Messages from a page to the worker. */
export const TAKE_OVER = 'take-over';
export const STOP_SENDING = 'stop-sending';
