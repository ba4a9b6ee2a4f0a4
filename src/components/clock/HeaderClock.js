import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import { useState } from 'react';
import { clockRound, clockState } from '../../domain/clock/clock.js';
import { getRecentWarning } from '../../domain/clock/warnings.js';
import { useClockReading } from '../../hooks/useClockReading';
import { useLayout } from '../../hooks/useLayout';
import { OUTLINE, radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { ClockButton } from './ClockButton';
import { ClockHero } from './ClockHero';
import { TimeLeft } from './TimeLeft';

const STATE_ICONS = { ready: PlayIcon, running: Clock01Icon, paused: PauseIcon };

/** The clock in the header of an event's screens. Tapping it opens all its controls. */
export const HeaderClock = ({ event, round }) => {
  const styles = useStyles();
  const { wide } = useLayout();
  const [open, setOpen] = useState(false);
  const clock = { event, round };
  const opener = { label: 'Round clock', onPress: () => setOpen(true) };
  return (
    <>
      {wide ? (
        <Row gap="none" style={styles.pill}>
          <Touchable {...opener} style={styles.figures}>
            <TimeLeft {...clock} variant="display" />
          </Touchable>
          <ClockButton {...clock} tone="ground" style={styles.toggle} />
        </Row>
      ) : (
        <Touchable {...opener} style={styles.underTitle}>
          <Row gap="xs" style={styles.chip}>
            <Icon icon={STATE_ICONS[clockState(round)]} tone="green" size={15} weight={2.25} />
            <TimeLeft {...clock} variant="stamp" tone="green" />
          </Row>
        </Touchable>
      )}
      {open && (
        <Sheet title="Round clock" onClose={() => setOpen(false)}>
          <ClockHero {...clock} />
        </Sheet>
      )}
    </>
  );
};

export const ClockBanner = ({ event }) => {
  const styles = useStyles();
  const round = clockRound(event);
  const warning = useClockReading(round, (now) => round && getRecentWarning(event, round, now));
  return warning ? (
    <Stack style={styles.banner}>
      <Notice tone="warning" title={warning} />
    </Stack>
  ) : null;
};

const useStyles = themedStyles((theme) => ({
  pill: {
    padding: space.xs,
    borderWidth: OUTLINE,
    borderColor: theme.outline,
    borderRadius: radius.round,
  },
  figures: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: 14, paddingRight: 10 },
  toggle: { backgroundColor: theme.ink },
  // Extends the touch target over the title without increasing the header's height.
  underTitle: { paddingTop: 22, marginTop: -24 },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: theme.greenWash,
  },
  banner: { paddingTop: space.sm },
}));
