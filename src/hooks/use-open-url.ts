import { Linking } from 'react-native';

import { useShowToast } from './use-show-toast';

/** React Native's Linking opens a new tab in a browser; expo-linking would replace the app. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast('That link couldn’t be opened.'));
  };
}
