import { use, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { ErrorHandlerContext } from '../errors';
import { TOUCH_SIZE } from '../theme';

type TouchableProps = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  /** While a returned promise is pending, further taps are ignored. Its rejection is shown to the user. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPending: boolean) => ReactNode);
};

/** The base of every control: glove-sized, with pressed feedback and a guard against double taps. */
export function Touchable({ onPress, style, children, ...pressableProps }: TouchableProps): ReactNode {
  const showError = use(ErrorHandlerContext);
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that follows the first.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      showError(error);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.55 },
});
