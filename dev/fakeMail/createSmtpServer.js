import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Returns an SMTP server that calls `onMessage({ from, to, subject, text, html })` per mail. It
 * rejects recipients in the reserved `.invalid` top-level domain.
 */
export function createSmtpServer(onMessage) {
  return new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`Unknown recipient ${address}`) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ from, to, subject, text, html }) => {
        onMessage({ from: from?.text, to: to?.text, subject, text, html });
        callback();
      }, callback);
    },
  });
}
