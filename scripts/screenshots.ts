/** Takes the README's pictures from the running preview. Needs ImageMagick on PATH. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { colors } from '@/components/theme/tokens';
import { inPreview, ownerOf } from './preview';

void inPreview(async (page) => {
  const owner = ownerOf(page);
  const folder = mkdtempSync(join(tmpdir(), 'pistachio-'));
  const shots: string[] = [];

  async function shootAfter(ms: number) {
    const path = join(folder, `${shots.length}.png`);
    await page.waitForTimeout(ms);
    await owner.phone.screenshot({ path });
    shots.push(path);
  }

  async function shootReplyTo(request: string, ms: number) {
    await owner.say(`Hey Pistachio, ${request}`);
    await shootAfter(ms);
  }

  await shootAfter(1500);
  await owner.skipOnboarding();
  await page.getByText('Add sample memories').click();
  await owner.say('Hey Pistachio, set a tea timer for 3 minutes');
  await page.waitForTimeout(5000);
  await shootReplyTo('remember my birthday is the fourth of May', 1100);
  await page.waitForTimeout(4000);
  await shootReplyTo('show my memories', 4000);
  await shootReplyTo('open Settings', 4000);
  await shootReplyTo('tell me a story about a dragon', 6000);
  await shootReplyTo('quiz me', 4000);
  await owner.say('Hey Pistachio, play Bricks');
  await owner.tap(/^Play$/);
  await shootAfter(5200);
  await owner.say('Hey Pistachio, play Dodger');
  await owner.tap(/^Play$/);
  await shootAfter(6000);

  const layout = [
    '-tile',
    '4x',
    '-geometry',
    '+12+12',
    '-background',
    colors.raised,
    '-depth',
    '8',
  ];
  execFileSync('montage', [...shots.slice(0, 4), ...layout, 'docs/images/talk.png']);
  execFileSync('montage', [...shots.slice(4), ...layout, 'docs/images/play.png']);
});
