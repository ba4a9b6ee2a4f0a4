import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card } from '../common/Card';
import { Grid } from '../common/Layout';
import { Heading, Text } from '../common/Text';

/** `topics` maps a heading to its paragraph. */
export const TopicList = ({ topics }) => (
  <Grid minWidth={340} most={2}>
    {Object.entries(topics).map(([title, paragraph]) => (
      <Card key={title} filled style={styles.topic}>
        <Heading>{title}</Heading>
        <Text>{paragraph}</Text>
      </Card>
    ))}
  </Grid>
);

const styles = StyleSheet.create({ topic: { flexGrow: 1, gap: space.xs } });
