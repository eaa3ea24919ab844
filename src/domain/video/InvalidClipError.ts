import { UserFacingError } from '../errors';

const USER_MESSAGES = {
  empty: 'This file is empty. It holds no video.',
  unsupportedFormat: 'This file is not an MP4 or MOV video.',
  damaged: 'This video is incomplete or damaged. Its recording or download may have been cut off.',
  noVideoTrack: 'This file has no picture, so there are no frames to time.',
  tooShort: 'This video is too short to time. It needs at least two frames.',
  edited:
    'This video was edited or cut short, so its times could be wrong. Import the original instead.',
} as const;

export type InvalidClipReason = keyof typeof USER_MESSAGES;

/** The content of a file cannot be timed. A failure to read the file is not an InvalidClipError. */
export class InvalidClipError extends UserFacingError {
  readonly reason: InvalidClipReason;

  constructor(reason: InvalidClipReason, message: string, options?: ErrorOptions) {
    super(message, USER_MESSAGES[reason], options);
    this.name = 'InvalidClipError';
    this.reason = reason;
  }
}
