import { expose, wrap } from 'comlink';

import { AppError } from '@/core/errors';

import { registerErrorTransfer } from './error-transfer';

test('an error keeps its code across a message port, also when its cause cannot be cloned', async () => {
  registerErrorTransfer();
  const { port1, port2 } = new MessageChannel();
  const error = new AppError('photoUnreadable', 'cannot decode', { cause: new WeakMap() });
  expose(() => Promise.reject(error), port1);
  const result = wrap<() => void>(port2)().finally(() => port1.close());
  await expect(result).rejects.toBeInstanceOf(AppError);
  await expect(result).rejects.toMatchObject({ code: error.code, message: error.message });
});
