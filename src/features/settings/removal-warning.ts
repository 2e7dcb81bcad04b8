import { formatCount } from '@/core/format-count';
import { listProjectIds, readProject } from '@/db/projects';
import type { KeyValueStore } from '@/services/key-value-store';

const MAX_LISTED_NAME_COUNT = 10;

/** Reads one project at a time, so that a long list is never in memory at once. */
async function listProjectNamesUsingAssets(
  keyValueStore: KeyValueStore,
  assetIds: ReadonlySet<string>,
): Promise<string[]> {
  const names: string[] = [];
  for (const projectId of await listProjectIds(keyValueStore)) {
    const project = await readProject(keyValueStore, projectId);
    if (typeof project === 'string') continue;
    if (project.photos.some(({ assetId }) => assetIds.has(assetId))) names.push(project.name);
  }
  return names.sort();
}

export async function createRemovalWarning(
  keyValueStore: KeyValueStore,
  assetIds: ReadonlySet<string>,
): Promise<string> {
  const names = await listProjectNamesUsingAssets(keyValueStore, assetIds);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`);
  const otherCount = names.length - listedNames.length;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other project')}` : '';
  const effect =
    names.length === 0
      ? 'No project is affected.'
      : `${assetIds.size === 1 ? 'It' : 'Photos'} will be missing from ${listedNames.join(', ')}${others}.`;
  return `${effect} Your original files aren’t touched.`;
}
