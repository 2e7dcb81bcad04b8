import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { TempoResult } from './estimate-file-tempo';

export function evaluateTempoCase(
  page: Page,
  { files }: { readonly files: readonly string[] },
): Promise<TempoResult[]> {
  return Promise.all(
    files.map((path) =>
      page.evaluate((content) => harness.estimateFileTempo(content), readFileSync(path, 'base64')),
    ),
  );
}
