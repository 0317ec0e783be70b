/** What a page and the service worker call things. Either may be a release older than the other. */

/** Held by whoever may read and write the records. */
export const RECORDS_LOCK = 'fleet-tyres-records';

/** A message on this channel means that a page on the screen is waiting for the records. */
export const RECORDS_WANTED = 'fleet-tyres-records-wanted';

/** Held by a running page for as long as it has something to send. */
export const SENDING_LOCK = 'fleet-tyres-sending';

export const SYNC_TAG = 'outbox';

/** A page's messages at an upgrade, to the new worker and to the old. */
export const TAKE_OVER = 'take-over';
export const STAND_DOWN = 'stand-down';
