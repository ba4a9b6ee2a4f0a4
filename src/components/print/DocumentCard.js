import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { View } from 'react-native';
import { CATALOGUE } from '../../print/catalogue.js';
import { radius, space, themedStyles } from '../../theme';
import { Card } from '../common/Card';
import { IconDisc } from '../common/Icon';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { Thumbnail } from './Thumbnail';

const LOCKED = { accessible: true, role: 'button', 'aria-disabled': true };

/** Gallery card. When locked, only the thumbnail is dimmed, so `reason` keeps its contrast. */
export const DocumentCard = ({ kind, reason, onPress }) => {
  const styles = useStyles();
  const { title, blurb } = CATALOGUE[kind];
  return (
    <Card
      aria-label={reason ? `${title}. ${reason}` : title}
      style={[styles.card, reason && styles.locked]}
      {...(reason ? LOCKED : { onPress })}
    >
      <View aria-hidden style={styles.desk}>
        <View style={reason && styles.faded}>
          <Thumbnail kind={kind} />
        </View>
        {reason ? (
          <View style={styles.lock}>
            <IconDisc icon={SquareLock02Icon} color="grey" size={34} />
          </View>
        ) : null}
      </View>
      <Row style={styles.words}>
        <Labelled title={title} detail={reason || blurb} />
      </Row>
    </Card>
  );
};

const useStyles = themedStyles((theme) => ({
  card: { flexGrow: 1, padding: 6, gap: space.sm },
  locked: { borderColor: theme.hairline },
  desk: {
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - 7,
    backgroundColor: theme.fill,
  },
  faded: { opacity: 0.45 },
  lock: { position: 'absolute' },
  words: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));
