import Tv01Icon from '@hugeicons/core-free-icons/Tv01Icon';
import { View } from 'react-native';
import { getPodiumSteps } from '../../domain/standings/prizes.js';
import { formatPoints, formatRank } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { changeBoard } from '../../store/actions/board';
import { notify } from '../../store/notices';
import { OUTLINE, radius, space, themedStyles, useTheme } from '../../theme';
import { Button } from '../common/Button';
import { IconDisc } from '../common/Icon';
import { Stack, useIsNarrow } from '../common/Layout';
import { Text } from '../common/Text';
import { lookOf } from '../event/sections';

const STEP_HEIGHTS = [132, 104, 80];

export const Podium = ({ event }) => {
  const styles = useStyles();
  const { medals } = useTheme();
  const [winnerVariant, otherVariant] = useIsNarrow() ? ['stamp', 'label'] : ['heading', 'strong'];
  return (
    <View style={styles.podium}>
      {getPodiumSteps(event).map((step) => (
        <Stack key={step.rank} gap="xs" style={styles.step}>
          {step.rank === 1 && <IconDisc {...lookOf('Standings')} size={48} />}
          {step.names.map((name) => (
            <Text
              key={name}
              variant={step.rank === 1 ? winnerVariant : otherVariant}
              align="center"
              style={styles.name}
            >
              {name}
            </Text>
          ))}
          <View
            style={[
              styles.block,
              { minHeight: STEP_HEIGHTS[step.rank - 1], backgroundColor: medals[step.rank - 1] },
            ]}
          >
            <Text variant="display" tone="black">
              {formatRank(step)}
            </Text>
            <Text variant="label" tone="black" align="center">
              {formatPoints(step.total)} points
            </Text>
          </View>
        </Stack>
      ))}
    </View>
  );
};

export const ShowWinnersButton = ({ event }) => {
  const go = useEventNavigation(event.id);
  const showing = event.board.showWinners;
  const toggleWinners = async () => {
    const changed = await changeBoard(event.id, { showWinners: !showing, hideStandings: false });
    const action = { label: 'Show board', run: () => go.to('Board') };
    if (changed && !showing) notify('The winners are on the wall board', { action });
  };
  return (
    <Button
      variant="outline"
      icon={Tv01Icon}
      label={showing ? 'Hide winners' : 'Show winners'}
      onPress={toggleWinners}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    borderBottomWidth: OUTLINE,
    borderBottomColor: theme.outline,
  },
  step: { flex: 1, maxWidth: 240, alignItems: 'center' },
  name: { alignSelf: 'stretch' },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
}));
