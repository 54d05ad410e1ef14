import nodemailer from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 4_000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Returns a pooled SMTP transport with `sendMail(message)` and `close()`. */
export function createMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      dnsTimeout: CONNECTION_TIMEOUT_MS,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
