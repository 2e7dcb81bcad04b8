/** Returns `1 photo` or `2,000 photos`. */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}
