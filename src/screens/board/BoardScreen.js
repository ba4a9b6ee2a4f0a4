import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Board } from '../../components/board/Board';
import { Text } from '../../components/common/Text';
import { acquireWakeLock } from '../../service/wakeLock';
import { BOARD_HINT, enterFullScreen, acquireDisplay } from '../../service/display';
import { unlockSound } from '../../service/sound';
import { DARK, radius, space, ThemeContext } from '../../theme';

const HINT_MS = 5000;

export const BoardScreen = ({ event, navigation }) => {
  const [isHintVisible, setHintVisible] = useState(true);
  const closeBoard = () => navigation.goBack();
  const handlePress = () => {
    setHintVisible(true);
    enterFullScreen();
    unlockSound();
  };

  useEffect(() => acquireWakeLock('board'), []);
  useEffect(() => acquireDisplay(() => navigation.goBack()), [navigation]);
  useEffect(() => {
    const timer = isHintVisible && setTimeout(() => setHintVisible(false), HINT_MS);
    return () => clearTimeout(timer);
  }, [isHintVisible]);

  return (
    <ThemeContext value={DARK}>
      <StatusBar hidden />
      <SafeAreaView role="main" style={styles.board}>
        <Board event={event} />
        <Pressable
          role="button"
          aria-label={BOARD_HINT}
          delayLongPress={700}
          onPress={handlePress}
          onLongPress={closeBoard}
          onAccessibilityEscape={closeBoard}
          style={styles.surface}
        >
          {isHintVisible && (
            <Text variant="strong" tone="black" align="center" style={styles.hint}>
              {BOARD_HINT}
            </Text>
          )}
        </Pressable>
      </SafeAreaView>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1, backgroundColor: DARK.ground },
  surface: {
    position: 'absolute',
    inset: 0,
    padding: space.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    cursor: 'auto',
    userSelect: 'none',
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: DARK.white,
  },
});
