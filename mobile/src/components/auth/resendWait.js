const RESEND_AFTER_MS = 60_000;

export const secondsUntilResend = (sentCode, now = Date.now()) =>
  Math.max(0, Math.ceil((sentCode.at + RESEND_AFTER_MS - now) / 1000));
