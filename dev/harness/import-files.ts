import type { Page } from '@playwright/test';

/** Adds files to the page's photo library. Returns their asset ids in the order of `paths`. */
export async function importFiles(page: Page, paths: readonly string[]): Promise<string[]> {
  const input = await page.evaluateHandle(() =>
    document.body.appendChild(
      Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
        hidden: true,
      }),
    ),
  );
  await input.setInputFiles(paths);
  const result = await input.evaluate((element) => {
    element.remove();
    return harness.services.photoLibrary.importer?.importFiles([...(element.files ?? [])]);
  });
  if (result?.assets.length !== paths.length) {
    throw new Error(`cannot import every file in paths: ${JSON.stringify(result?.failures)}`);
  }
  return result.assets.map((asset) => asset.id);
}
