const SMTP_TIMEOUT_MS = 10_000;

/** Returns null when SMTP_URL or MAIL_FROM is not set. */
export function createMailer({ SMTP_URL, MAIL_FROM }, timeoutMs = SMTP_TIMEOUT_MS) {
  if (!SMTP_URL || !MAIL_FROM) {
    return null;
  }
  // nodemailer reads the options of a connection URL from its query string.
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, timeoutMs);
  }
  return {
    /** `message` is `{ to, subject, text, html }`. */
    async sendMail(message) {
      const { createTransport } = await import('nodemailer');
      await createTransport(url.href).sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
