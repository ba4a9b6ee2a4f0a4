import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { HAS_MOUSE } from '../../service/pointer';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Card, Rule } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { NoticeWhenFocused } from '../common/Screen';

const MIN_STACKED_HEIGHT = 520;

/**
 * Layout shared by the entry modes. With a mouse, `button` is inside the card. On a touch screen
 * `keypad` and `button` are pinned below the fields, or beside them in a short window.
 */
export const EntryLayout = ({ header, summary, keypad, button, extras, children }) => {
  const styles = useStyles();
  const { wide, height } = useLayout();
  const isSideBySide = !HAS_MOUSE && height < MIN_STACKED_HEIGHT;
  const Container = wide && !isSideBySide ? Card : Stack;
  return (
    <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
      <ScrollView
        tabIndex={0}
        style={styles.fill}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <Container style={styles.card}>
          {wide && !isSideBySide && header}
          {children}
          {HAS_MOUSE && <Rule />}
          <Row wrap style={!HAS_MOUSE && styles.summary}>
            <Row wrap spread={!HAS_MOUSE} style={styles.summaryText}>
              {summary}
            </Row>
            {HAS_MOUSE && button}
          </Row>
        </Container>
        {extras}
      </ScrollView>
      <View style={[styles.controls, isSideBySide && styles.fill]}>
        <NoticeWhenFocused />
        {!HAS_MOUSE && keypad}
        {!HAS_MOUSE && button}
      </View>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: space.md },
  content: { gap: space.md, paddingBottom: space.md },
  card: { gap: space.sm },
  summary: {
    alignContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    backgroundColor: theme.fill,
  },
  summaryText: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  controls: {
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    justifyContent: 'flex-end',
  },
}));
