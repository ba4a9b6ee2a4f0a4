import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { useScoreInputWidth } from './ScoreInput';

export const ScoreHeadings = () => {
  const pointsWidth = useScoreInputWidth('points');
  const mahjonggsWidth = useScoreInputWidth('mahjonggs');
  return (
    <Row aria-hidden>
      <Text variant="label" tone="muted" grow>
        Player
      </Text>
      <Text variant="label" tone="muted" align="center" style={{ minWidth: pointsWidth }}>
        Points
      </Text>
      <Text variant="label" tone="muted" align="center" style={{ minWidth: mahjonggsWidth }}>
        Mahjs
      </Text>
    </Row>
  );
};
