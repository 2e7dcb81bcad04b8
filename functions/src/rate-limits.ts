import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

import { HOURLY_LIMITS } from '@/core/chat/limits';

import { rateLimits } from './collections';
import { createRefusal } from './refusal';

const WINDOW_MS = 60 * 60 * 1000;
const IPV6_PREFIX_BYTE_COUNT = 8;

type Counter = readonly [limitName: keyof typeof HOURLY_LIMITS, key: string];

/**
 * Identifies a client by its IPv4 address or its IPv6 /64 prefix. Google's front end appends the
 * peer's address to X-Forwarded-For; the earlier entries come from the client and are ignored.
 */
export function getClientKey({ rawRequest }: CallableRequest): string {
  const address = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}

/**
 * Refuses the call when one of `counters` is at its limit. Otherwise returns a function that
 * increments them all, because a transaction must finish its reads before its first write.
 */
export async function checkRateLimits(
  transaction: Transaction,
  ...counters: Counter[]
): Promise<() => void> {
  const nowMs = Date.now();
  const writes = await Promise.all(
    counters.map(async ([limitName, key]) => {
      const reference = rateLimits.doc(`${limitName}:${key}`);
      const stored = (await transaction.get(reference)).data();
      const { eventCount, expiresAt } =
        stored && stored.expiresAt.toMillis() > nowMs
          ? stored
          : { eventCount: 0, expiresAt: Timestamp.fromMillis(nowMs + WINDOW_MS) };
      if (eventCount >= HOURLY_LIMITS[limitName]) {
        throw createRefusal('rateLimited', `${limitName} is at its limit of ${eventCount}`);
      }
      return { reference, data: { eventCount: eventCount + 1, expiresAt } };
    }),
  );
  return () => writes.forEach(({ reference, data }) => transaction.set(reference, data));
}
