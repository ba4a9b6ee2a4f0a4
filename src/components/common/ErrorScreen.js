import { ScrollView } from 'react-native';
import { space, themedStyles } from '../../theme';
import { EmptyState } from './EmptyState';

/** A failure that takes the whole window. Its children are the ways forward. */
export const ErrorScreen = (props) => {
  const styles = useStyles();
  return (
    <ScrollView role="alert" style={styles.ground} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
};

const useStyles = themedStyles((theme) => ({
  ground: { backgroundColor: theme.ground },
  content: { flexGrow: 1, padding: space.xl },
}));
