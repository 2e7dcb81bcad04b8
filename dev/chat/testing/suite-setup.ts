import { afterAll, jest } from '@jest/globals';

import { getAdmin } from '../server/admin';

jest.setTimeout(180_000);

afterAll(() => getAdmin().firestore.terminate());
