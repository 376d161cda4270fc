import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { duration: 220, dampingRatio: 0.7 };

// Android's own feedback needs no VIBRATE permission.
const playHaptic = Platform.select({
  ios: selectionAsync,
  android: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
});

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  /** Takes the free space along its parent's main axis. */
  grow?: boolean;
}

/** The base of every button: a spring and a haptic on press. */
export function Touchable({
  onPress,
  grow = false,
  className = '',
  ...props
}: Props): ReactElement {
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[{ flexGrow: grow ? 1 : 0, maxWidth: '100%' }, springStyle]}>
      <Pressable
        role="button"
        className={`min-h-11 min-w-11 grow active:opacity-80 ${className}`}
        onPressIn={() => scale.set(withSpring(0.96, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        onPress={() => {
          onPress();
          void playHaptic?.();
        }}
        {...props}
      />
    </Animated.View>
  );
}
