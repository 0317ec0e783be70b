import { z } from 'zod';
import { t } from '../i18n';

/** Under a client's 20 s deadline, and under the 30 s or more after which proxies cut a quiet request. */
const LONGEST_WAIT_SECONDS = 15;

export const changeQuerySchema = z.object({
  /** The `marker` of the last reply. Without it, the answer comes at once. */
  since: z.string().max(300).optional(),
  /** Seconds to hold the request while nothing changes. A longer wait is cut to the longest. */
  wait: z.coerce
    .number<number>(t('server.wait'))
    .min(0, t('server.wait'))
    .overwrite((seconds) => Math.min(seconds, LONGEST_WAIT_SECONDS))
    .default(LONGEST_WAIT_SECONDS),
});

export const changeReplySchema = z.object({ marker: z.string(), changed: z.boolean() });
