import { Stack } from './Layout';
import { Text } from './Text';

/** A title over a quieter line, taking the free width of its row. */
export const Labelled = ({ title, detail, tone, detailTone = 'muted' }) => (
  <Stack gap="none" grow>
    <Text variant="strong" tone={tone}>
      {title}
    </Text>
    {detail ? (
      <Text variant="caption" tone={detailTone}>
        {detail}
      </Text>
    ) : null}
  </Stack>
);
