import { t } from '../i18n';

/** A file that cannot be opened as a picture. Its message tells the user what to do. */
export class UnreadablePhoto extends Error {
  constructor(reason: 'heic' | 'notAPicture', cause: unknown) {
    super(t(`photoProblem.${reason}`), { cause });
  }
}

/** Why a photo was not attached, in words. */
export const describePhotoProblem = (error: unknown): string =>
  error instanceof UnreadablePhoto ? error.message : t('photoProblem.notStored');
