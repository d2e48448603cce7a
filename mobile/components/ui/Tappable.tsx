import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from '@/constants/theme';
import { isSecondTap } from '@/services/taps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Takes every tap of a quick series, as a stepper does. Other controls take only the first. */
  repeatable?: boolean;
}

/** Anything that can be tapped: a 44 px target that dims while pressed. A button by default. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  repeatable = false,
  ...props
}: TappableProps): ReactElement {
  // A browser presses only real buttons with the space bar.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      onPress={(event) => {
        if (repeatable || !isSecondTap(event)) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring lies inside the edge, where no list or card can crop it.
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, outlineOffset: -2 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
