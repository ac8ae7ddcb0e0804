// One HTTP server for the outbox, the media store and the demo shop's photos and clip.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createMediaRouter } from './mediaStore.js';
import { startOutbox } from './outbox.js';
import { createPhotoRouter } from './photos.js';

const CLIP_DIRECTORY = fileURLToPath(new URL('../shop/clips', import.meta.url));

export async function startStandInServer({ host, ports }) {
  const outbox = await startOutbox({ host, smtpPort: ports.smtp });
  const server = express()
    .get('/health', (request, response) => response.sendStatus(200))
    .use('/outbox', outbox.router)
    .use('/media', createMediaRouter())
    .use('/photos', createPhotoRouter())
    .use('/clips', express.static(CLIP_DIRECTORY))
    .listen(ports.standIns, host);
  await once(server, 'listening');
}
