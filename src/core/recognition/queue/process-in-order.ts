import { createTimeSlicer } from '../../scheduling';

/**
 * Loads up to `prefetchCount` items at once, and consumes them strictly in order, so that the
 * outcome does not depend on which worker finishes first.
 */
export async function processInOrder<Item, Loaded>(
  items: readonly Item[],
  prefetchCount: number,
  loadItem: (item: Item) => Promise<Loaded>,
  consumeItem: (item: Item, loaded: Loaded) => Promise<void>,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const loads: Promise<Loaded>[] = [];
  for (const [index, item] of items.entries()) {
    const startedLoads = items.slice(index + loads.length, index + prefetchCount).map(loadItem);
    // This marks rejections as handled. The first one is thrown when its item's turn comes.
    void Promise.allSettled(startedLoads);
    loads.push(...startedLoads);
    await consumeItem(item, await loads.shift()!);
    await yieldIfDue();
  }
}
