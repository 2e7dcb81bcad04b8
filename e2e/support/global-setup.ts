import { buildWebApp } from '../../dev/harness/build-web-app';

export default function buildApps() {
  buildWebApp('dev');
  buildWebApp('production');
}
