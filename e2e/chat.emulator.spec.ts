import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator } from '@playwright/test';

import { TEST_PASSWORD } from '../dev/chat/test-logins';
import {
  createUser,
  generateLogin,
  insertChat,
  insertCopies,
  readCopies,
} from '../dev/chat/testing/backend-client';
import { signIn, submitEmailedCode, submitField, test } from './support/chat';
import { getButton } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect } from './support/fixtures';
import { openApp } from './support/open-app';
import { createSampleProject } from './support/samples';

async function downloadWith(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFileSync(await download.path());
}

test('acceptance 11: a new user sends one MP4 and nothing else, and a friend saves the same bytes', async ({
  page,
  context,
  browser,
  baseURL,
  receivedRequests,
}) => {
  const [sender, friend] = [generateLogin(), generateLogin()];
  const friendPage = await (await browser.newContext()).newPage();
  const origins = new Set<string>();
  for (const browserContext of [context, friendPage.context()]) {
    browserContext.on('request', (request) => origins.add(new URL(request.url()).origin));
  }

  await test.step('the friend signs up with a code', async () => {
    await openApp(friendPage, '/chats');
    await getButton(friendPage, 'Sign in or sign up').click();
    await getButton(friendPage, 'Email me a code').click();
    await submitField(friendPage, 'Email', ` ${friend.email.toUpperCase()}`);
    await submitEmailedCode(friendPage, friend.email);
    await submitField(friendPage, 'Handle', `@${friend.handle}`);
    await expect(friendPage.getByText('No chats yet')).toBeVisible();
  });

  await openApp(page);
  const settings = { name: 'PrivateProject', repeatCount: 1, aspect: '1:1' } as const;
  const projectId = await createSampleProject(page, {
    photoCount: 2,
    alignment: 'recognition',
    settings,
  });
  const project = await page.evaluate((id) => harness.waitForRecognition(id), projectId);
  await page.getByRole('button', { name: /^PrivateProject/ }).click();
  await getButton(page, 'Export').click();
  await getButton(page, 'Export video').click();
  const exportedBytes = await downloadWith(getButton(page, 'Download'));

  await test.step('the sender signs up with a password and sends from the export result', async () => {
    await getButton(page, 'Send to chat').click();
    await getButton(page, 'Sign in or sign up').click();
    await getButton(page, 'Create account').click();
    await submitField(page, 'Email', sender.email);
    await submitField(page, 'New password', TEST_PASSWORD);
    await submitEmailedCode(page, sender.email);
    await submitField(page, 'Handle', friend.handle);
    await expect(page.getByText('That handle is taken')).toBeVisible();
    await expectAccessible(page);
    await submitField(page, 'Handle', sender.handle);
    await getButton(page, 'New chat').click();
    await submitField(page, 'Chat name', 'Us <two>');
    await expect(getButton(page, /^Play video from You/)).toBeVisible();
    await getButton(page, 'Invite').click();
    await submitField(page, 'Handle', friend.handle.toUpperCase());
  });

  await getButton(friendPage, `Us <two>, @${sender.handle}, new video`).click();
  expect((await downloadWith(getButton(friendPage, /^Save video/))).equals(exportedBytes)).toBe(
    true,
  );
  await expectAccessible(friendPage);
  await getButton(friendPage, /^Play video/).click();
  const video = friendPage.getByRole('group', { name: 'Shared video' }).locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.played.length))
    .toBe(1);
  await friendPage.keyboard.press('Escape');

  const chatId = page.url().split('/').at(-1)!;
  const [copy] = await readCopies(chatId);
  const chatDirectory = join(process.env.CHAT_VIDEO_DIRECTORY!, 'chats', chatId);
  expect(readdirSync(chatDirectory, { recursive: true })).toEqual([
    copy!.senderId,
    `${copy!.senderId}/${copy!.id}.mp4`,
  ]);

  const uploads = receivedRequests.filter(({ method }) => method === 'PUT');
  expect(uploads.map(({ bodyChunks }) => Buffer.concat(bodyChunks).equals(exportedBytes))).toEqual([
    true,
  ]);
  const otherBodies = receivedRequests
    .filter(({ method }) => method !== 'PUT')
    .map(({ bodyChunks }) => Buffer.concat(bodyChunks).toString());
  // No other body has room for a photo.
  expect(Math.max(...otherBodies.map((body) => body.length))).toBeLessThan(4096);
  const sentText = [...receivedRequests.map(({ head }) => head), ...otherBodies]
    .join('\n')
    .replace(/^Referer\n.*$/gm, '');
  expect(sentText).toContain(copy!.storagePath);
  const photoValues = project.photos.flatMap(({ id, anchors }) => [
    id,
    ...anchors!.flat().map(String),
  ]);
  for (const value of [project.id, project.name, ...photoValues])
    expect(sentText).not.toContain(value);
  expect(otherBodies.join('\n')).not.toMatch(/anchors|embedding|subject|assetId|person-0/i);
  origins.delete('null');
  expect([...origins]).toEqual([baseURL]);

  await test.step('a new copy and a removal reach the friend without a reload', async () => {
    await getButton(page, 'Send a video').click();
    await getButton(page, /^Send PrivateProject/).click();
    await expect(getButton(friendPage, /^Play video/)).toHaveCount(2);
    await getButton(page, 'Members').click();
    await getButton(page, `More for @${friend.handle}`).click();
    await page.getByRole('menuitem', { name: 'Remove from chat' }).click();
    await getButton(page, 'Remove').click();
    await expect(friendPage.getByText('You’re not in this chat')).toBeVisible();
  });
  await friendPage.context().close();
});

test('acceptance 10: offline, Chats shows a banner and the cached list, and Send is disabled', async ({
  page,
  context,
}) => {
  const user = await createUser();
  await insertCopies(await insertChat(user), user, 1);
  const chatRow = getButton(page, /^Family/);
  await openApp(page, '/chats');
  await signIn(page, user);
  await expect(chatRow).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Chats').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Chats').click();
  const banner = page.getByRole('alert').filter({ hasText: 'offline' });
  await expect(banner).toBeVisible();
  await expectAccessible(page);
  await chatRow.click();
  await expect(getButton(page, 'Send a video')).toBeDisabled();
  await expect(banner).toBeVisible();

  await test.step('the restored session reconnects by itself', async () => {
    await context.setOffline(false);
    await expect(getButton(page, 'Send a video')).toBeEnabled();
    await expect(getButton(page, /^Play video/)).toBeVisible();
    await expect(banner).toBeHidden();
  });

  await test.step('an unreachable server keeps the list, and sign-out clears it', async () => {
    await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
    await page.goto('/chats');
    await expect(banner).toBeVisible();
    await expect(chatRow).toBeVisible();
    await getButton(page, /^Account/).click();
    await getButton(page, 'Sign out').click();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      new RegExp(`Family|${user.id}`),
    );
  });
});
