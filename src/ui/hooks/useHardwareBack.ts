import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ErrorHandlerContext } from '../errors';

/** Routes Android's Back button to `onBack` while it is defined. The handler enabled last takes precedence. */
export function useHardwareBack(onBack: (() => unknown) | undefined): void {
  const showError = use(ErrorHandlerContext);
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const handleBack = useEffectEvent(() => {
    Promise.resolve(onBack?.()).catch(showError);
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
