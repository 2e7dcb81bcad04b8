import { createServices } from '@/platform/create-services';
import { registerApp } from '@/register-app';

registerApp(createServices());
