// Serves crops of the demo photos: Unsplash pictures that ship in @vendure/create (see README.md).
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { clamp, memoize } from 'es-toolkit';
import express from 'express';
import sharp from 'sharp';

const PACKAGE_PATH = createRequire(import.meta.url).resolve('@vendure/create/package.json');
const PHOTO_DIRECTORY = path.join(path.dirname(PACKAGE_PATH), 'assets/images');

const PHOTO_WIDTH = 880;
const PHOTO_HEIGHT = 660;
const ZOOM_BY_VIEW = { 1: 1, 2: 1.35, 3: 1.8 };

// The crop's centre and height as fractions of the photo, where a centred crop would cut the
// product off. With a `height` the crop may leave the photo, whose plain edge is then repeated.
const FRAMING_BY_PHOTO_ID = {
  1120584: { x: 0.48, y: 0.46, height: 1.08 },
  1400011: { y: 0.68 },
  483198: { x: 0.3, height: 1 },
  310026: { y: 0.58 },
  351288: { y: 0.52, height: 0.82 },
  716024: { y: 0.6 },
  14840: { x: 0.47, y: 0.72, height: 0.52 },
  667351: { y: 0.42, height: 1.15 },
  345738: { y: 0.33 },
  695736: { y: 0.52, height: 0.92 },
  642412: { y: 0.53, height: 0.9 },
  686569: { y: 0.42 },
  1302051: { y: 0.42 },
  239153: { y: 0.42 },
  663725: { y: 0.6 },
  423051: { y: 0.4, height: 0.8 },
  600358: { y: 0.64 },
  574483: { x: 0.4 },
  571169: { x: 0.6 },
  525429: { x: 0.4 },
  469050: { y: 0.45 },
};

function calculateCrop(photoSize, { x = 0.5, y = 0.5, height: heightFraction }, zoom) {
  const aspectRatio = PHOTO_WIDTH / PHOTO_HEIGHT;
  const coverHeight = Math.min(photoSize.height, photoSize.width / aspectRatio);
  const height = Math.floor(
    (heightFraction ? heightFraction * photoSize.height : coverHeight) / zoom,
  );
  const width = Math.floor(height * aspectRatio);
  const left = Math.round(x * photoSize.width - width / 2);
  const top = Math.round(y * photoSize.height - height / 2);
  if (heightFraction) return { left, top, width, height };
  return {
    left: clamp(left, 0, photoSize.width - width),
    top: clamp(top, 0, photoSize.height - height),
    width,
    height,
  };
}

async function renderPhoto({ fileName, framing = {}, zoom }) {
  const photo = sharp(path.join(PHOTO_DIRECTORY, fileName));
  const photoSize = await photo.metadata();
  const crop = calculateCrop(photoSize, framing, zoom);
  const margins = {
    left: Math.max(0, -crop.left),
    top: Math.max(0, -crop.top),
    right: Math.max(0, crop.left + crop.width - photoSize.width),
    bottom: Math.max(0, crop.top + crop.height - photoSize.height),
  };
  // In one pipeline, sharp would extend after it crops.
  const { data, info } = await photo
    .extend({ ...margins, extendWith: 'copy' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info })
    .extract({ ...crop, left: crop.left + margins.left, top: crop.top + margins.top })
    .resize(PHOTO_WIDTH, PHOTO_HEIGHT)
    .jpeg({ quality: 80 })
    .toBuffer();
}

export function createPhotoRouter() {
  const fileNames = readdirSync(PHOTO_DIRECTORY);
  const getPhoto = memoize(renderPhoto, {
    getCacheKey: JSON.stringify,
  });
  return express.Router().get('/:photoId/:view.jpg', async (request, response) => {
    const fileName = fileNames.find((name) => name.includes(`-${request.params.photoId}-`));
    const zoom = ZOOM_BY_VIEW[request.params.view];
    if (!fileName || !zoom) return response.sendStatus(404);
    const photo = await getPhoto({
      fileName,
      framing: FRAMING_BY_PHOTO_ID[request.params.photoId],
      zoom,
    });
    return response.type('jpeg').set('Cache-Control', 'max-age=86400').send(photo);
  });
}
