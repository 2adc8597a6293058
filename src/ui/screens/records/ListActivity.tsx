import { useIsFocused } from '@react-navigation/native';
import { Activity, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

/**
 * Suspends the list while its screen is covered and has no size. FlashList would measure each row as 0 high there, and
 * mount all of them. A covered screen that keeps its size keeps its list active.
 */
export function ListActivity({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  useLayoutEffect(() => setIsCollapsed(!isFocused && viewRef.current?.offsetWidth === 0), [isFocused]);
  return (
    <View ref={viewRef} style={styles.fill}>
      <Activity mode={isCollapsed && !isFocused ? 'hidden' : 'visible'}>{children}</Activity>
    </View>
  );
}

/** Drops the scroll event that can arrive just after the list has lost its size: its offset of 0 is not the list's. */
export function ListScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      scrollEventThrottle={1}
      {...scrollViewProps}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
