// Screenshots every scene, and fails on any finding of inspectPage.js or inspectText.js.
//
//   npm run gallery -- --out DIR [--only AREA_OR_SCENE_PREFIX,...] [--variants light-en,...]
//
// Each file in scenes/ exports `scenes`, an array of:
//   name      the file name's stem
//   client    "app" (default) or "backoffice"
//   shop      a state of shopStates.js: "demo" (default), "empty" or "unreadable"
//   user      a key of TEST_LOGINS, or `({ server, shop }) => user`; omitted for a guest
//   path      the deep link, or `({ server, shop, user }) => path`
//   open      optional `({ page, server, shop, user, path })`, in place of openApp
//   prepare   optional `({ page, server, shop, user })`: reaches the state, in English
//   isLoading true for a scene of skeletons, which are otherwise waited out
//   expectedConsoleError   optional pattern, for a scene that provokes an error
// A scene is opened in parallel for each width and text size. Theme and language change in place.
import { mkdirSync, readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { groupBy } from 'es-toolkit';
import { PROJECT_ID } from '../../dev/addresses.js';
import { createDevContext } from '../../dev/stack/devContext.js';
import { getLaunchOptions } from '../e2e/support/browser.js';
import { listMissingIndexes } from '../support/indexes.js';
import { captureScene } from './captureScene.js';
import { runWithShopState } from './shopStates.js';
import { VARIANTS } from './variants.js';

const SCENES_URL = new URL('./scenes/', import.meta.url);
const SCENE_DEFAULTS = { client: 'app', shop: 'demo' };

async function loadScenes(prefixes) {
  const scenes = [];
  for (const fileName of readdirSync(SCENES_URL)) {
    const area = fileName.replace('.js', '');
    if (!prefixes.some((prefix) => area.startsWith(prefix) || prefix.startsWith(area))) continue;
    const { scenes: areaScenes } = await import(new URL(fileName, SCENES_URL));
    scenes.push(
      ...areaScenes.map((scene) => ({
        ...SCENE_DEFAULTS,
        ...scene,
        area,
        name: `${area}-${scene.name}`,
      })),
    );
  }
  return scenes.filter((scene) => prefixes.some((prefix) => scene.name.startsWith(prefix)));
}

const { values: options } = parseArgs({
  options: {
    out: { type: 'string', default: '.cache/gallery' },
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: VARIANTS.map((variant) => variant.name).join() },
  },
});
const selectedVariants = VARIANTS.filter(({ name }) => options.variants.split(',').includes(name));
const scenes = await loadScenes(options.only.split(','));
mkdirSync(options.out, { recursive: true });

const server = createDevContext();
const browser = await chromium.launch(getLaunchOptions());

let findingCount = 0;
function reportFindings(subject, findings) {
  findingCount += findings.length;
  console.log(
    [`${findings.length === 0 ? 'ok  ' : 'FAIL'} ${subject}`, ...findings].join('\n       '),
  );
}

async function captureAllVariants(shop, scene) {
  const sceneVariants = selectedVariants.filter(({ client }) => client === scene.client);
  const groups = groupBy(sceneVariants, ({ viewport, textSize }) =>
    [viewport.width, textSize].join(),
  );
  const findingLists = await Promise.all(
    Object.values(groups).map((variants) =>
      captureScene({ browser, server, shop, scene, variants, outputDirectory: options.out }),
    ),
  );
  reportFindings(scene.name, [...new Set(findingLists.flat())]);
}

// Each area gets a new shop, so it sees no other's writes and its live show has time left.
for (const stateScenes of Object.values(groupBy(scenes, ({ area, shop }) => `${area}/${shop}`))) {
  const [{ area, shop: stateName }] = stateScenes;
  await runWithShopState(server, stateName, async (shop) => {
    for (const scene of stateScenes) await captureAllVariants(shop, scene);
    reportFindings(
      `composite indexes (${area}, ${stateName} shop)`,
      await listMissingIndexes(PROJECT_ID),
    );
  });
}

await browser.close();
console.log(`${scenes.length} scenes in ${options.out}, ${findingCount} findings`);
process.exit(findingCount === 0 ? 0 : 1);
