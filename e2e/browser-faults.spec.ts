import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('the web adapters handle the documented failures of browser APIs', async ({ page }) => {
  await openApp(page);

  await test.step('a database opens after a failed attempt and after its deletion', async () => {
    const outcomes = await page.evaluate(async () => {
      const readByteCount = () =>
        harness.services.cacheStore.getByteCount('proxies').catch(({ name }) => name);
      indexedDB.open = (name, version) => {
        delete indexedDB.open;
        const request = indexedDB.open(name, version);
        request.onupgradeneeded = (event) => {
          event.stopImmediatePropagation();
          request.transaction.abort();
        };
        return request;
      };
      const results = [await readByteCount(), await readByteCount()];
      const deletion = await new Promise((resolve) =>
        Object.assign(indexedDB.deleteDatabase('beatlock-cache'), {
          onsuccess: resolve,
          onblocked: resolve,
        }),
      );
      return [...results, deletion.type, await readByteCount()];
    });
    expect(outcomes).toEqual(['AbortError', 0, 'success', 0]);
  });

  await test.step('connectivity follows the online events without a connection change', async () => {
    await page.evaluate(() =>
      harness.services.watchConnectivity((isOnline) => (window.isOnline = isOnline)),
    );
    for (const isOnline of [true, false, true]) {
      await page.evaluate((value) => {
        Object.defineProperty(navigator, 'onLine', { value, configurable: true });
        dispatchEvent(new Event(value ? 'online' : 'offline'));
      }, isOnline);
      await expect.poll(() => page.evaluate('isOnline')).toBe(isOnline);
    }
  });

  await test.step('the wake lock is requested again when the tab returns', async () => {
    await page.evaluate(() => {
      window.lockEvents = [];
      navigator.wakeLock.request = async () => {
        window.lockEvents.push('request');
        return { release: () => window.lockEvents.push('release') };
      };
      const { promise, resolve } = Promise.withResolvers();
      void harness.services.keepScreenAwake(() => promise);
      document.dispatchEvent(new Event('visibilitychange'));
      resolve();
    });
    await expect
      .poll(() => page.evaluate('lockEvents'))
      .toEqual(['request', 'request', 'release', 'release']);
  });

  await test.step('a refused share is an error, and a dismissed one is not', async () => {
    const shareWithError = (errorName: string) =>
      page.evaluate((name) => {
        navigator.share = () => Promise.reject(new DOMException('injected failure', name));
        const uri = URL.createObjectURL(new Blob());
        return harness.services.videoFileStore.shareVideo(uri, 'Trip').catch(({ code }) => code);
      }, errorName);
    expect(await shareWithError('NotAllowedError')).toBe('shareRefused');
    expect(await shareWithError('AbortError')).toBeUndefined();
  });
});
