import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '../layout';

type MeasuredViewProps = { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };

/** Returns a view's size, null in the first render, and the props that measure it before the first paint. */
export function useViewSize(): [Size | null, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);
  const updateSize = useCallback(({ width, height }: Size) => {
    // A screen below the top of the stack reports a width of 0.
    if (width > 0) setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  useLayoutEffect(() => {
    if (ref.current) updateSize({ width: ref.current.offsetWidth, height: ref.current.offsetHeight });
  }, [updateSize]);
  return [size, { ref, onLayout: (event) => updateSize(event.nativeEvent.layout) }];
}
