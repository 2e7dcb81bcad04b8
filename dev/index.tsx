import { createServices } from '@/platform/create-services';
import { registerApp } from '@/register-app';

import { exposeHarness } from './harness/expose-harness';

const services = createServices();
const stores = registerApp(services);
exposeHarness({ services, stores });
