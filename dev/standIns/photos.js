// Serves crops of the demo photos: Unsplash pictures that ship in @vendure/create (see README.md).
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { memoize } from 'es-toolkit';
import express from 'express';
import sharp from 'sharp';

const PACKAGE_PATH = createRequire(import.meta.url).resolve('@vendure/create/package.json');
const PHOTO_DIRECTORY = path.join(path.dirname(PACKAGE_PATH), 'assets/images');

const PHOTO_WIDTH = 880;
const PHOTO_HEIGHT = 660;
const ZOOM_BY_VIEW = { 1: 1, 2: 1.35, 3: 1.8 };

async function renderPhoto(fileName, zoom) {
  const width = Math.round(PHOTO_WIDTH * zoom);
  const height = Math.round(PHOTO_HEIGHT * zoom);
  return sharp(path.join(PHOTO_DIRECTORY, fileName))
    .resize(width, height, { position: sharp.strategy.attention })
    .extract({
      left: Math.floor((width - PHOTO_WIDTH) / 2),
      top: Math.floor((height - PHOTO_HEIGHT) / 2),
      width: PHOTO_WIDTH,
      height: PHOTO_HEIGHT,
    })
    .jpeg({ quality: 80 })
    .toBuffer();
}

export function createPhotoRouter() {
  const fileNames = readdirSync(PHOTO_DIRECTORY);
  const getPhoto = memoize(({ fileName, zoom }) => renderPhoto(fileName, zoom), {
    getCacheKey: JSON.stringify,
  });
  return express.Router().get('/:photoId/:view.jpg', async (request, response) => {
    const fileName = fileNames.find((name) => name.includes(`-${request.params.photoId}-`));
    const zoom = ZOOM_BY_VIEW[request.params.view];
    if (!fileName || !zoom) return response.sendStatus(404);
    const photo = await getPhoto({ fileName, zoom });
    return response.type('jpeg').set('Cache-Control', 'max-age=86400').send(photo);
  });
}
