import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../layout';

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useViewSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen below the top of the stack reports a width of 0.
    if (width > 0) setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, handleLayout];
}
