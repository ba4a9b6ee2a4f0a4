import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims when pressed, hovered or disabled. */
export const Touchable = ({ role = 'button', label, style, disabled, onPress, ...props }) => {
  // In a browser only real buttons answer the space bar by themselves.
  const pressOnSpace = (key) => {
    if (key.key !== ' ' || disabled) return;
    key.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
