import { buildWebApp } from '../../dev/harness/build-web-app';

export default function buildDevApp() {
  buildWebApp('dev');
}
