import { expose } from 'comlink';

import { registerErrorTransfer } from './error-transfer';

/** The worker's side of `createWorkerPool`. Call it once at the top level of a worker module. */
export function exposeWorkerApi(api: object): void {
  registerErrorTransfer();
  expose(api);
}
