import { StyleSheet } from 'react-native';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { radius, space } from '../../theme';
import { Card } from '../common/Card';
import { IconDisc } from '../common/Icon';
import { Grid } from '../common/Layout';
import { Text } from '../common/Text';
import { lookOf, SECTIONS } from './sections';

export const SectionTiles = ({ eventId, screens }) => {
  const go = useEventNavigation(eventId);
  return (
    <Grid minWidth={86} most={3} gap="sm">
      {screens.map((screen) => (
        <Card key={screen} onPress={() => go.to(screen)} style={styles.tile}>
          <IconDisc {...lookOf(screen)} />
          <Text variant="strong" align="center">
            {SECTIONS[screen].label}
          </Text>
        </Card>
      ))}
    </Grid>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.tile,
  },
});
