import { StyleSheet, View } from 'react-native';
import { getPodiumSteps } from '../../domain/standings/prizes.js';
import { formatPoints, formatRank } from '../../domain/text.js';
import { DARK } from '../../theme';
import { BoardHeader } from './BoardHeader';
import { BoardText, useBoardScale } from './BoardText';

const STEP_HEIGHTS = [280, 220, 170];

export const WinnersView = ({ event }) => {
  const { unit, isPortrait } = useBoardScale();
  return (
    <>
      <BoardHeader event={event} title="Congratulations!" />
      <View style={[styles.podium, { gap: 24 * unit }]}>
        {getPodiumSteps(event).map((step) => {
          const names = step.names.join('\n');
          const block = {
            height: STEP_HEIGHTS[step.rank - 1] * unit,
            borderTopLeftRadius: 28 * unit,
            borderTopRightRadius: 28 * unit,
            backgroundColor: DARK.medals[step.rank - 1],
          };
          return (
            <View key={step.rank} style={[styles.step, { gap: 14 * unit, maxWidth: 480 * unit }]}>
              <BoardText
                size={isPortrait || names.length > 30 ? 34 : 52}
                heavy
                style={styles.names}
              >
                {names}
              </BoardText>
              <View style={[styles.block, block]}>
                <BoardText size={84} heavy tone="black">
                  {formatRank(step)}
                </BoardText>
                <BoardText size={isPortrait ? 28 : 36} tone="black">
                  {formatPoints(step.total)} points
                </BoardText>
              </View>
            </View>
          );
        })}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  podium: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  step: { flex: 1 },
  names: { textAlign: 'center' },
  block: { alignItems: 'center', justifyContent: 'center' },
});
