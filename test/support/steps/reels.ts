// Watching reels in a browser test.
import { expect } from '@playwright/test';

export const shownReel = ({ page }) => page.getByTestId('reel').filter({ visible: true });

export const chooseFeed = ({ page, t }, feed) =>
  page.getByRole('radio', { name: t(`reels.${feed}`) }).click();

export async function openFollowing(phone) {
  await phone.openTab('reels');
  await chooseFeed(phone, 'following');
}

/** Every video element of the page, with the size that it was given. */
export const playersOf = ({ page }) =>
  page.locator('video').evaluateAll((videos) =>
    videos.map((video) => ({
      size: Number(/-(\d+)p\.mp4/.exec(video.src)?.[1] ?? 720),
      isShown: video.closest('[data-testid=reel]') !== null,
      isNext: video.getBoundingClientRect().top >= innerHeight - 1,
      isReady: video.readyState >= HTMLMediaElement.HAVE_FUTURE_DATA,
      isSounding: !video.paused && !video.muted,
      hasPlayed: video.currentTime > 0,
      audioBytes: video.webkitAudioDecodedByteCount,
    })),
  );

export const expectPlayer = (phone, player) =>
  expect
    .poll(() => playersOf(phone), { intervals: [50] })
    .toContainEqual(expect.objectContaining(player));

export const expectSounding = (phone, players) =>
  expect
    .poll(async () => (await playersOf(phone)).filter(({ isSounding }) => isSounding), {
      intervals: [50],
    })
    .toMatchObject(players);

export async function expectPlaying(phone, caption) {
  await expect(shownReel(phone)).toContainText(caption);
  await expectSounding(phone, [{ isShown: true, hasPlayed: true }]);
}

/** Resolves to a function that sets the link's speed. */
export async function openThrottle({ page }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  return (kbitsPerS) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 80,
      downloadThroughput: (kbitsPerS * 1000) / 8,
      uploadThroughput: -1,
    });
}

export async function swipeUp({ page }) {
  await page.mouse.move(150, 480);
  await page.mouse.down();
  await page.mouse.move(150, 130, { steps: 8 });
  await page.mouse.up();
}
