export { openApp, setTier } from '../../dev/harness/open-app';
