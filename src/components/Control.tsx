import { createContext, type RefObject, useContext, useRef } from 'react';
import {
  type HostInstance,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../styles/tokens';

interface ControlProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

export type ControlRef = RefObject<HostInstance | null>;

/** Told of each press, so that focus can return to the control that opened a dialog. */
export const PressObserverContext = createContext<
  (control: ControlRef) => void
>(() => {});

/** The base of every control: a role, a label, a 48 pt target and press feedback. */
export function Control({
  label,
  onPress,
  style,
  ...pressableProps
}: ControlProps) {
  const controlRef = useRef<HostInstance>(null);
  const reportPress = useContext(PressObserverContext);
  const isPending = useRef(false);

  async function handlePress() {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    reportPress(controlRef);
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Pressable
      ref={controlRef}
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={() => {
        void handlePress();
      }}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
