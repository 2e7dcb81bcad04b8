import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the calling screen has focus, Android's Back runs `onBack`, if given, instead of a pop. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();

  const handleBackPress = useEffectEvent((): boolean => {
    if (!onBack || !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
