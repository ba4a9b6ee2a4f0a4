import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { displayName } from '../../domain/event/players.js';
import { blockTouchScrollWhile } from '../../service/touchScroll';
import { radius, space, themedStyles } from '../../theme';
import { Text } from '../common/Text';

const DragLabel = ({ pointer, name }) => {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  return (
    <Animated.View style={[styles.label, position]}>
      <Text variant="strong" tone="ground">
        {name}
      </Text>
    </Animated.View>
  );
};

/** `drag` is from `createSeatDrag`. Calls `onSwap(source, target)` when a seat is dropped on another. */
export const SeatDragArea = ({ event, drag, onSwap, onPressSeat, children }) => {
  const styles = useStyles();
  const { store, gesture, pointer, isActive, setContainer } = drag;
  const source = useStore(store, (state) => state.source);
  useEffect(() => store.setState({ onSwap, onPressSeat }), [store, onSwap, onPressSeat]);
  useEffect(() => blockTouchScrollWhile(isActive), [isActive]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={setContainer} collapsable={false} style={styles.area}>
        {children}
        {source && <DragLabel pointer={pointer} name={displayName(event, source.playerId)} />}
      </View>
    </GestureDetector>
  );
};

const useStyles = themedStyles((theme) => ({
  area: { flex: 1 },
  label: {
    position: 'absolute',
    top: -56,
    left: -60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: theme.ink,
    pointerEvents: 'none',
  },
}));
