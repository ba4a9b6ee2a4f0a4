import { formatPoints } from '../../domain/text.js';
import { Text } from './Text';

/** A score. Negative `points` are red, and `text` overrides the default formatting. */
export const Points = ({ points, text = formatPoints(points), variant = 'strong', ...props }) => (
  <Text variant={variant} tone={points < 0 ? 'negative' : 'ink'} align="right" {...props}>
    {text}
  </Text>
);
