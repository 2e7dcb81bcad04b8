import * as z from 'zod/mini';

const OFFLINE_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

/** Network time synchronisation can move a clock back by this much. */
export const CLOCK_TOLERANCE_MS = 60 * 1000;

export const cachedEntitlementSchema = z.object({
  tier: z.enum(['free', 'trial', 'pro']),
  expiresAt: z.nullable(z.iso.datetime({ offset: true })),
  lastCheckedAt: z.iso.datetime(),
  /** The latest device time observed since the check. It reveals a clock that was set back. */
  lastObservedAt: z.iso.datetime(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** What `Billing` reports. */
export type Entitlement = Pick<CachedEntitlement, 'tier' | 'expiresAt'>;

export function createCachedEntitlement(
  { tier, expiresAt }: Entitlement,
  nowMs: number,
): CachedEntitlement {
  const now = new Date(nowMs).toISOString();
  return { tier, expiresAt, lastCheckedAt: now, lastObservedAt: now };
}

export function recordObservedTime(cache: CachedEntitlement, nowMs: number): CachedEntitlement {
  if (nowMs <= Date.parse(cache.lastObservedAt)) return cache;
  return { ...cache, lastObservedAt: new Date(nowMs).toISOString() };
}

/** Returns the time at which a cached trial or Pro tier ends, or null when the tier is free. */
export function getValidUntilMs(cache: CachedEntitlement, nowMs: number): number | null {
  const lastObservedMs = Date.parse(cache.lastObservedAt);
  if (cache.tier === 'free' || nowMs < lastObservedMs - CLOCK_TOLERANCE_MS) return null;
  const validUntilMs = Math.min(
    cache.expiresAt === null ? Infinity : Date.parse(cache.expiresAt),
    Date.parse(cache.lastCheckedAt) + OFFLINE_VALIDITY_MS,
  );
  return Math.max(nowMs, lastObservedMs) < validUntilMs ? validUntilMs : null;
}
