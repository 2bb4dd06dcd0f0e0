import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Makes Android's Back call `onBack` instead of closing the route, for a step within a route. */
export function useHardwareBack(onBack: () => void): void {
  const handleBackPress = useLatestCallback(() => {
    onBack();
    return true;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => subscription.remove();
    }, [handleBackPress]),
  );
}
