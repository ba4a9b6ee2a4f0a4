import { useTextScale } from '../../hooks/useLayout';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';
import { RankBadge } from './RankBadge';

/** Header of a player's page: rank badge, `detail` and the ranking value. */
export const PlayerHeadline = ({ row, detail, figure, figureName }) => (
  <Card filled>
    <Row gap="md" wrap spread>
      <RankBadge rank={row.rank} tied={row.tied} large />
      <Text variant="strong" style={{ flexGrow: 1, flexBasis: 100 * useTextScale() }}>
        {detail}
      </Text>
      <Stack gap="none">
        <Text variant="display" align="right">
          {figure}
        </Text>
        <Text variant="caption" tone="muted" align="right">
          {figureName}
        </Text>
      </Stack>
    </Row>
  </Card>
);
