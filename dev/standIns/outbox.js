// Receives the server's mail (SMTP) and text messages (the relay contract) and lists them.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { buildDevServerConfig } from '../stack/devClients.js';

const MAX_MESSAGE_COUNT = 200;
const PAGE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

async function startSmtpServer({ host, port, onMessage }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        onMessage({ channel: 'E-mail', to: envelope.rcptTo[0].address, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error('Outbox SMTP error:', error.message));
  await once(smtpServer.listen(port, host), 'listening');
}

export async function startOutbox({ host, smtpPort }) {
  let messages = [];

  function addMessage({ channel, to, text }) {
    const code = text.match(/\b\d{6}\b/)?.[0] ?? null;
    const message = { channel, to, text: text.trim(), code, receivedAt: Date.now() };
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
  }

  function receiveSms(request, response) {
    const { to, text } = request.body ?? {};
    if (request.get('authorization') !== `Bearer ${buildDevServerConfig().sms.apiKey}`) {
      return response.sendStatus(401);
    }
    if (typeof to !== 'string' || typeof text !== 'string') return response.sendStatus(400);
    addMessage({ channel: 'SMS', to, text });
    return response.sendStatus(202);
  }

  await startSmtpServer({ host, port: smtpPort, onMessage: addMessage });
  const router = express
    .Router()
    .get('/', (request, response) => response.sendFile('outbox.html', { root: PAGE_DIRECTORY }))
    .get('/messages', (request, response) => response.json(messages))
    .post('/sms', express.json(), receiveSms);
  return { router };
}
