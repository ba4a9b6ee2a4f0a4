import { StyleSheet, View } from 'react-native';
import { SEATS } from '../../domain/event/tables.js';
import { workedExamples } from '../../domain/scoring/describe.js';
import { useTextScale } from '../../hooks/useLayout';
import { Card, Rule } from '../common/Card';
import { Row } from '../common/Layout';
import { Points } from '../common/Points';
import { Text } from '../common/Text';

const ExampleRow = ({ label, children }) => {
  const scale = useTextScale();
  return (
    <Row wrap gap="xs">
      <View style={[styles.grow, { flexBasis: 120 * scale }]}>{label}</View>
      <Row gap="none" style={[styles.grow, { flexBasis: 180 * scale }]}>
        {children}
      </Row>
    </Row>
  );
};

export const WorkedExample = ({ rules }) => (
  <Card filled>
    <ExampleRow label={<Text variant="stamp">A wins a 25 hand</Text>}>
      {SEATS.map((seat) => (
        <Text key={seat} variant="stamp" align="right" grow>
          {seat}
        </Text>
      ))}
    </ExampleRow>
    <Rule />
    {workedExamples(rules).map(({ label, points }) => (
      <ExampleRow key={label} label={<Text variant="caption">{label}</Text>}>
        {points.map((value, index) => (
          <Points
            key={SEATS[index]}
            points={Number.isNaN(value) ? null : value}
            variant="label"
            grow
          />
        ))}
      </ExampleRow>
    ))}
  </Card>
);

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });
