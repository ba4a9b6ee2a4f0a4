import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../../hooks/useLayout';
import { radius, space, themedStyles } from '../../theme';
import { Rule } from './Card';
import { Icon, IconDisc } from './Icon';
import { Labelled } from './Labelled';
import { useContentWidth } from './Layout';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_ICON = 240;

/** Rows on grey, with a hairline between them. */
export const ListGroup = ({ children }) => (
  <View style={useStyles().group}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Rule />}
        {row}
      </Fragment>
    ))}
  </View>
);

/** With `onPress` the row is a button, and ends in an arrow unless `after` is given. */
export const ListRow = ({ icon, color, title, detail, tone, before, after, ...props }) => {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  const showsIcon = useContentWidth() / useTextScale() >= MIN_WIDTH_FOR_ICON && Boolean(icon);
  const arrow = props.onPress && <Icon icon={ArrowRight01Icon} tone="muted" size={20} />;
  return (
    <Surface style={styles.row} {...props}>
      {showsIcon ? <IconDisc icon={icon} color={color} size={34} /> : before}
      <Labelled title={title} detail={detail} tone={tone} />
      {after === undefined ? arrow : after}
    </Surface>
  );
};

const useStyles = themedStyles((theme) => ({
  group: { backgroundColor: theme.fill, borderRadius: radius.tile, paddingHorizontal: 14 },
  row: {
    minHeight: 56,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
}));
