import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Stack } from './Layout';

export const Skeleton = ({ rows = 4, height = 84 }) => {
  const styles = useStyles();
  return (
    <Stack role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height, opacity: 1 - row / (rows + 1) }]} />
      ))}
    </Stack>
  );
};

const useStyles = themedStyles((theme) => ({
  block: { borderRadius: radius.tile, backgroundColor: theme.fill },
}));
