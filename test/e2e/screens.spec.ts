import axe from 'axe-core';
import { wordingFor } from '../../src/i18n/wording';
import type { BrowserPhone } from './support/browserPhone';
import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';
import { TOURS } from './tours/allTours';
import type { Stop } from './tours/tour';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** With SCREENSHOTS set to a folder, each stop is saved there as a picture. */
function examining(
  phone: BrowserPhone,
  look: string,
  check?: (name: string) => Promise<void>,
): Stop {
  return async (name, text) => {
    await phone.sees(text);
    const folder = process.env.SCREENSHOTS;
    if (folder) {
      await phone.page.screenshot({
        path: `${folder}/${look}/${name}.png`,
        style: '#workbench, [role=status] { display: none !important }',
      });
    }
    await expect
      .configure({ soft: true, timeout: 3000 })
      .poll(() => layoutFaults(phone.app), name)
      .toEqual([]);
    await check?.(name);
  };
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(() => {
    test.use({ colorScheme });
    for (const [title, tour] of Object.entries(TOURS)) {
      test(`Accessibility: ${title}, ${colorScheme}`, async ({ phone, site }) => {
        await phone.page.evaluate(axe.source);
        const runAxe = async (name: string) => {
          const { violations } = await phone.page.evaluate<axe.AxeResults>(
            `axe.run({ exclude: ['#workbench'] })`,
          );
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`),
              name,
            )
            .toEqual([]);
        };
        await tour(phone, site, examining(phone, colorScheme, runAxe));
      });
    }
  });
}

const LAYOUTS = [
  { width: 320, height: 640, language: 'en', textScale: 1.3 },
  { width: 320, height: 568, language: 'de', textScale: 1 },
  { width: 390, height: 844, language: 'it', textScale: 1.3 },
  { width: 390, height: 844, language: 'en', textScale: 2 },
  { width: 768, height: 1024, language: 'en', textScale: 1 },
] as const;

for (const { width, height, language, textScale } of LAYOUTS) {
  test.describe(() => {
    test.use({ viewport: { width, height }, locale: language });
    for (const [title, tour] of Object.entries(TOURS)) {
      test(`Layout: ${title}, ${width} wide, ${language}, text at ${textScale}`, async ({
        phone,
        site,
      }) => {
        phone.t = wordingFor(language);
        await phone.setSystem({ textScale });
        await phone.relaunch();
        await tour(phone, site, examining(phone, `${width}-${language}`));
      });
    }
  });
}

test('the text size that the layout tours set does enlarge the text', async ({ phone }) => {
  await expect(phone.text('E-mail address')).toHaveCSS('font-size', '12px');
  await phone.setSystem({ textScale: 2 });
  await phone.relaunch();
  await expect(phone.text('E-mail address')).toHaveCSS('font-size', '24px');
});
