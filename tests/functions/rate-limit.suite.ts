import { HOUR_MS } from '@domain/time';
import { countFulfilled, createHandlerContext } from '@tests/support/handler-context';

import { consumeRateLimit } from '../../functions/src/shared/rate-limit';

const RATE_LIMIT = { limit: 5, windowMs: HOUR_MS };

test('admits no more than the limit under parallel requests', async () => {
  const context = createHandlerContext();

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => consumeRateLimit(context, 'key', RATE_LIMIT)),
  );

  expect(countFulfilled(results)).toBeLessThanOrEqual(5);
});

test('admits parallel requests that total the limit', async () => {
  const context = createHandlerContext();

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => consumeRateLimit(context, 'key', RATE_LIMIT)),
  );

  expect(countFulfilled(results)).toBe(5);
});

test('reports the seconds until the window ends', async () => {
  const context = createHandlerContext();
  context.setClock(HOUR_MS - 90_000);

  await expect(consumeRateLimit(context, 'key', RATE_LIMIT, 6)).rejects.toMatchObject({
    details: { retryAfterSeconds: 90 },
  });
});

test('does not charge a refused request', async () => {
  const context = createHandlerContext();
  await consumeRateLimit(context, 'key', RATE_LIMIT, 6).catch(() => {});

  await expect(consumeRateLimit(context, 'key', RATE_LIMIT, 5)).resolves.toBeUndefined();
});

test('starts from zero in the next window', async () => {
  const context = createHandlerContext();
  await consumeRateLimit(context, 'key', RATE_LIMIT, 5);
  context.advanceClock(HOUR_MS);

  await expect(consumeRateLimit(context, 'key', RATE_LIMIT, 5)).resolves.toBeUndefined();
});
