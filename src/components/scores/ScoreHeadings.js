import { useTextScale } from '../../hooks/useLayout';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export const ScoreHeadings = () => {
  const scale = Math.min(useTextScale(), 1.6);
  return (
    <Row aria-hidden>
      <Text variant="label" tone="muted" grow>
        Player
      </Text>
      <Text variant="label" tone="muted" align="center" style={{ minWidth: 96 * scale }}>
        Points
      </Text>
      <Text variant="label" tone="muted" align="center" style={{ minWidth: 54 * scale }}>
        Mahjs
      </Text>
    </Row>
  );
};
