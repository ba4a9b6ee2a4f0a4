import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import { StyleSheet } from 'react-native';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { usePrintout } from '../../hooks/usePrintout';
import { useTask } from '../../hooks/useTask';
import { printDocument } from '../../store/actions/printing';
import { space, TOUCH_TARGET } from '../../theme';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const KitHero = ({ event }) => {
  const go = useEventNavigation(event.id);
  const { printout } = usePrintout(event, 'eventKit');
  const [print, busy] = useTask(() => printDocument(event.id, 'eventKit'));
  const length = printout ? ` · ${countOf(printout.pageCount, 'page')}` : '';
  return (
    <Hero eyebrow={`Before round 1${length}`} title="The event kit">
      <Text tone="white">
        Check-in sheet, player slips, seating chart, rules, table tents and score cards, in one go.
      </Text>
      <Row wrap style={styles.buttons}>
        <Button
          variant="onHero"
          small
          icon={PrinterIcon}
          label="Print the event kit"
          busy={busy}
          onPress={print}
        />
        <Touchable
          label="Preview the event kit"
          onPress={() => go.to('PrintPreview', { kind: 'eventKit' })}
          style={styles.preview}
        >
          <Text variant="strong" tone="white" style={styles.link}>
            Preview
          </Text>
        </Touchable>
      </Row>
    </Hero>
  );
};

const styles = StyleSheet.create({
  buttons: { marginTop: space.xs },
  preview: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.sm },
  link: { textDecorationLine: 'underline' },
});
