import { expect, test as base } from '@playwright/test';
import { ownerOf } from '../../scripts/preview';

const test = base.extend({
  async owner({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto('/');
    await runTest(ownerOf(page));
    expect(errors).toEqual([]);
  },
});

test('a newcomer goes through onboarding, tells it a birthday and hears it back after a restart', async ({
  owner,
  page,
}) => {
  for (const button of ['Continue', 'Continue', 'Not now', 'Skip', 'Let’s go'])
    await owner.tap(button);
  await owner.say('Hey Pistachio, remember my birthday is 4 May');
  await expect(owner.spoken('4 May')).toBeVisible();

  await page.reload();
  await owner.say('Hey Pistachio, when is my birthday');
  await expect(owner.phone.getByText('Your birthday is 4 May.')).toBeVisible();
});

test('a timer rings, and a spoken "stop" ends it', async ({ owner }) => {
  await owner.skipOnboarding();
  await owner.say('Hey Pistachio, set a tea timer for 3 seconds');
  await expect(owner.phone.getByRole('alertdialog')).toBeVisible();
  await owner.say('stop');
  await expect(owner.phone.getByRole('alertdialog')).toBeHidden();
});

test('a story pauses when it is talked over, and goes on when told to', async ({ owner }) => {
  await owner.skipOnboarding();
  await owner.say('Hey Pistachio, tell me a story about a dragon');
  await expect(owner.phone.getByText('Narrator')).toBeVisible();
  await owner.say('wait');
  await expect(owner.phone.getByText('Paused')).toBeVisible();
  await expect(owner.phone.getByRole('img', { name: 'Listening' })).toBeHidden();
  await owner.say('go on');
  await expect(owner.phone.getByText('Paused')).toBeHidden();
});

test('a quiz is played to its score', async ({ owner }) => {
  await owner.skipOnboarding();
  await owner.say('Hey Pistachio, quiz me');
  for (const count of [1, 2, 3, 4, 5]) {
    await owner.tap(/^A: /);
    await expect(owner.phone.getByLabel(`${count} of 5 answered`)).toBeVisible();
  }
  await expect(owner.phone.getByRole('heading', { name: /\d out of 5/ })).toBeVisible();
});

test('a search is sent only after the consent sheet is answered', async ({ owner }) => {
  await owner.skipOnboarding();
  await owner.say('Hey Pistachio, search the web');
  await owner.tap('Subscribe ·');
  await expect(owner.phone.getByRole('heading', { name: 'Subscribed', exact: true })).toBeVisible();
  await owner.say('Hey Pistachio, search the web for the next full moon');
  await owner.tap('Send once');
  await expect(owner.spoken('stand-in web')).toBeVisible();
});

for (const game of ['Dodger', 'Bricks']) {
  test(`${game} is steered by the head until the game is over`, async ({ owner }) => {
    const playerX = async () => (await owner.phone.getByTestId('player').boundingBox()).x;
    await owner.skipOnboarding();
    await owner.say(`Hey Pistachio, let's play ${game}`);
    await owner.tap(/^Play$/);
    await expect(owner.phone.getByText('Look straight at me')).toBeVisible();
    await expect(owner.phone.getByText('Look straight at me')).toBeHidden();
    const centre = await playerX();
    await owner.setPanel('Head turn', '20°');
    await expect.poll(playerX).toBeGreaterThan(centre + 50);
    await expect(owner.phone.getByRole('button', { name: 'Play again' })).toBeVisible({
      timeout: 180_000,
    });
  });
}
