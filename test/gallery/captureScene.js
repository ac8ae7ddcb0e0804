// Opens one scene, and screenshots and inspects it in each variant.
import { join } from 'node:path';
import { openApp, setTextSize } from '../e2e/support/app.js';
import { PHONE_CONTEXT_OPTIONS } from '../e2e/support/browser.js';
import { collectConsoleErrors, listAxeFindings, listOverflowFindings } from './inspectPage.js';
import { listTextFindings } from './inspectText.js';
import { applyVariant } from './variants.js';

const LAYOUT_DELAY_MS = 300;

function resolveValue(valueOrFunction, sceneContext) {
  return typeof valueOrFunction === 'function' ? valueOrFunction(sceneContext) : valueOrFunction;
}

async function openScene({ page, server, shop, scene }) {
  const user =
    typeof scene.user === 'string'
      ? shop.accounts[scene.user]
      : await scene.user?.({ server, shop });
  const path = await resolveValue(scene.path, { server, shop, user });
  if (scene.open) await scene.open({ page, server, shop, user, path });
  else await openApp(page, { server, user, path });
  await page.locator('#root :is(button, a, input, h1)').first().waitFor({ state: 'attached' });
  await scene.prepare?.({ page, server, shop, user });
}

async function waitForContent(page, scene) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (scene.isLoading) return;
  await page.waitForFunction(() => {
    function isInViewport(element) {
      const { top, left, bottom, right } = element.getBoundingClientRect();
      return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
    }
    const skeletons = [...document.querySelectorAll('[role=progressbar][aria-label=Loading]')];
    const loadingImages = [...document.images].filter((image) => !image.complete);
    return ![...skeletons, ...loadingImages].some(isInViewport);
  });
}

/** `variants` share one viewport and text size. Resolves to the findings. */
export async function captureScene({ browser, server, shop, scene, variants, outputDirectory }) {
  const [{ textSize, viewport }] = variants;
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    viewport,
    reducedMotion: 'reduce',
  });
  await setTextSize(context, textSize);
  const page = await context.newPage();
  const findings = [];
  collectConsoleErrors(page, findings, scene.expectedConsoleError);

  try {
    await openScene({ page, server, shop, scene });
    await waitForContent(page, scene);
    for (const variant of variants) {
      await applyVariant(page, variant);
      await waitForContent(page, scene);
      await page.screenshot({ path: join(outputDirectory, `${scene.name}.${variant.name}.png`) });
      const variantFindings = await listOverflowFindings(page);
      if (scene.client === 'app') variantFindings.push(...(await listTextFindings(page)));
      if (variant.runsAxe) variantFindings.push(...(await listAxeFindings(page)));
      findings.push(...variantFindings.map((finding) => `${variant.name}: ${finding}`));
    }
  } catch (error) {
    findings.push(error.message);
    await page.screenshot({ path: join(outputDirectory, `${scene.name}.failure.png`) });
  }
  await context.close();
  return findings;
}
