import fs from 'node:fs';
import path from 'node:path';
import {SMALL} from '../../../test/chromium.js';
import {browserForTests, control, see, tap} from './browser.js';

const {backend, open} = browserForTests();

// The link is caught where the browser would open it, so that nothing leaves this machine.
const catchLinks = page =>
  page.addInitScript(() => {
    window.opened = [];
    window.open = link => window.opened.push(link);
  });

const ANDROID =
  'Mozilla/5.0 (Linux; Android 15) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36';
const apple = (point, label) => `http://maps.apple.com/?ll=${point}&q=${label}`;
const geo = (point, label) => `geo:${point}?q=${point}(${label})`;

test.each([
  ['online', 'Android', ANDROID, geo],
  ['offline', 'Android', ANDROID, geo],
  ['online', 'any other browser', undefined, apple],
  ['offline', 'any other browser', undefined, apple],
])(
  'acceptance 10: %s, on %s, a tap opens each of the 23 circuits once, with no scrolling on a small phone',
  async (connection, _name, userAgent, linkTo) => {
    const {circuits} = await backend.season();
    const page = await open('/', {
      userAgent,
      viewport: SMALL,
      prepare: catchLinks,
    });
    await see(page, 'Sync to calendar');
    await page.context().setOffline(connection === 'offline');
    for (const {id, name} of circuits) {
      await page.evaluate(address => {
        window.history.pushState(null, '', address);
        window.dispatchEvent(new PopStateEvent('popstate'));
      }, `/circuit/${id}`);
      await see(page, name);
      const button = await control(page, 'Open in Maps').boundingBox();
      expect(button.y + button.height).toBeLessThanOrEqual(SMALL.height - 74);
      await page.mouse.dblclick(
        button.x + button.width / 2,
        button.y + button.height / 2,
      );
    }
    expect(circuits).toHaveLength(23);
    expect(await page.evaluate(() => window.opened)).toEqual(
      circuits.map(({lat, lng, name}) =>
        linkTo(`${lat},${lng}`, encodeURIComponent(name)),
      ),
    );
  },
);

test('a browser that cannot open the link says so', async () => {
  const page = await open('/circuit/monza', {
    prepare: blocked =>
      blocked.addInitScript(
        'window.open = () => { throw new Error("blocked"); }',
      ),
  });
  await tap(page, 'Open in Maps');
  expect(await page.getByRole('alert').innerText()).toBe('Could not open maps');
  await see(page, '45.619, 9.2812');
});

test('the gallery shows the outline, then the photos, and a placeholder for a missing one', async () => {
  fs.copyFileSync(
    'app/icon.svg',
    path.join(backend.env.DATA_DIR, 'photos/pit lane.svg'),
  );
  await backend.edit({
    circuits: [{id: 'monza', photoUrls: ['pit lane.svg', 'gone.jpg']}],
  });
  const page = await open('/circuit/monza');
  await see(page, '1 / 3');
  await page.waitForFunction(
    () =>
      document.querySelector('img[alt$="photo 1"]')?.naturalWidth > 0 &&
      document.body.innerText.match(/Photo not available/g)?.length === 1,
  );
  await control(page, 'Pictures of the circuit').evaluate(
    gallery => (gallery.scrollLeft = gallery.scrollWidth),
  );
  await see(page, '3 / 3');
  expect(
    (await page.getByText('Photo not available').boundingBox()).x,
  ).toBeLessThan(390);
});
