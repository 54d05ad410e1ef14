import http from 'node:http';
import escapeHtml from 'escape-html';
import express from 'express';
import { startListening } from './httpServer.js';

function renderInbox(messages) {
  const rows = messages.map(
    ({ to, subject, receivedAt }, index) =>
      `<p><a href="/${index}">${escapeHtml(subject)}</a><br>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</p>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="3">
<title>Development mail</title>
<body style="max-width: 560px; margin: 48px auto; padding: 0 24px; font: 15px/1.5 system-ui, sans-serif">
<h1>Development mail</h1>
${rows.reverse().join('\n') || '<p>The emails that Hopword sends appear here.</p>'}`;
}

/** A web page for the `messages` of the SMTP stand-in. */
export function startMailInbox({ messages, ...address }) {
  const app = express();
  app.get('/', (_request, response) => response.send(renderInbox(messages)));
  app.get('/:index', (request, response, next) => {
    const message = messages[Number(request.params.index)];
    if (message) response.send(message.html);
    else next();
  });
  return startListening(http.createServer(app), address);
}
