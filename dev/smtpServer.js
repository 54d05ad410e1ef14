import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CLIENT_DISCONNECT_CODES = ['ECONNRESET', 'EPIPE'];

async function parseMessage(stream, { envelope }) {
  const { from, subject, text, html } = await simpleParser(stream);
  return {
    to: envelope.rcptTo[0].address,
    from: from.text,
    subject,
    text,
    html,
    receivedAt: new Date(),
  };
}

/**
 * Starts an SMTP server that delivers nothing. Each `{ to, from, subject, text, html, receivedAt }`
 * is appended to `messages` and passed to `onMessage`.
 */
export async function startSmtpServer({ host = '127.0.0.1', port = 0, onMessage } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => {
    // A failure to listen rejects below.
    if (error.syscall !== 'listen' && !CLIENT_DISCONNECT_CODES.includes(error.code)) throw error;
  });

  const tcpServer = smtpServer.listen(port, host);
  await once(tcpServer, 'listening');
  const boundPort = tcpServer.address().port;
  return {
    url: `smtp://${host}:${boundPort}`,
    port: boundPort,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
