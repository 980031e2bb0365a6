import type { Page } from '@playwright/test';
import { DEMO_KEY } from '../server/src/testing/client';
import { startIssuer } from '../server/src/testing/issuer';
import { startTestServer } from '../server/src/testing/test-server';
import {
  button,
  clock,
  expect,
  expectAccessible,
  field,
  goToTab,
  newCafe,
  shown,
  test,
} from './support/test';

const BANNER = 'Demo with sample data. Not for real records.';
const stored = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test('the demo link signs in as a sample person, and the next one finds nothing of theirs', async ({
  open,
}) => {
  const server = await startTestServer({ sample: true, running: true });
  try {
    const page = await open(server.stranger, { path: '#demo=wrong' });
    await expect(shown(page, 'This isn’t the key of this demo.')).toBeVisible();
    await page.goto(`/app/#demo=${DEMO_KEY}`);
    await expect(button(page, 'Greta Mockutė')).toBeVisible();
    expect(page.url()).not.toContain(DEMO_KEY);
    await expect(shown(page, BANNER)).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Greta Mockutė').click();
    await expect(page.getByRole('tab')).toHaveCount(5);
    await expect(shown(page, BANNER)).toBeVisible();
    await expect.poll(() => stored(page)).toContain('Greta');
    await goToTab(page, 'More');
    await button(page, /^Settings/).click();
    await page.getByRole('radio', { name: 'Lietuvių' }).first().click();
    await button(page, 'Atsijungti').click();
    await expect(shown(page, 'Išbandykite kaip')).toBeVisible();
    expect(await stored(page)).not.toMatch(/Greta|token/);

    await field(page, 'Jūsų vardas').fill('Naujokė');
    await button(page, 'Tęsti').click();
    await expect(button(page, 'Įvesti kvietimo kodą')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test('signing in at an OpenID Connect issuer', async ({ open }) => {
  const issuer = await startIssuer();
  const server = await startTestServer({
    env: issuer.env,
    now: Date.now(),
    running: true,
  });
  try {
    const page = await open(server.stranger);
    const signIn = () => button(page, 'Continue with Company account').click();

    await test.step('an answer to some other attempt is refused', async () => {
      issuer.server.service.once('beforeAuthorizeRedirect', ({ url }) =>
        url.searchParams.set('state', 'other'),
      );
      await signIn();
      await expect(page.getByRole('alert')).toContainText(
        'Sign-in didn’t go through',
      );
      await expectAccessible(page);
    });

    await signIn();
    await field(page, 'Your name').fill('Ieva Kairytė');
    await button(page, 'Continue').click();
    await expect(button(page, 'Create a business')).toBeVisible();
    await expect(shown(page, BANNER)).toHaveCount(0);
    expect(page.url()).not.toContain('code=');

    await button(page, /^Settings/).click();
    await button(page, 'Sign out').click();
    await signIn();
    await expect(button(page, 'Create a business')).toBeVisible();
    expect(await server.sql('select display_name from users')).toEqual([
      { display_name: 'Ieva Kairytė' },
    ]);
  } finally {
    await server.stop();
    await issuer.stop();
  }
});

test('the app opens without its server, and only a refused session returns to Sign-in', async ({
  server,
  open,
}) => {
  const { staff, location } = await newCafe(server);
  await clock(staff, 'in', location);
  const page = await open(staff);
  await expect.poll(() => stored(page)).toContain('Old Town');

  // A phone holds the app itself, so only the API is cut off.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  // The second opening reads what the first one stored after its refetch had failed.
  await page.reload();
  await expect(button(page, 'Clock out')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('offline');
  await page.reload();
  await expect(button(page, 'Clock out')).toBeVisible();

  // Closed first, or one of its retries could meet the refusal before the new opening does.
  await page.goto('about:blank');
  await staff.delete('/auth/session');
  await page.unrouteAll();
  await page.goto('/app/');
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  expect(await stored(page)).not.toMatch(/Old Town|token/);
});

test('deactivation closes the location at once and wipes it from the phone', async ({
  server,
  open,
}) => {
  const { owner, manager, staff, location } = await newCafe(server);
  await clock(staff, 'in', location);
  const page = await open(manager, { path: 'team' });
  await expect.poll(() => stored(page)).toContain('Tom Baker');

  await owner.patch(`/memberships/${manager.membership.id}`, { active: false });
  await expect(button(page, 'Enter an invite code')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Tom Baker|Old Town/);
});
