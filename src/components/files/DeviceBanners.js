import { StyleSheet } from 'react-native';
import { useSaving } from '../../store/saving';
import { takeOver } from '../../store/startup';
import { space } from '../../theme';
import { Stack } from '../common/Layout';
import { Notice } from '../common/Notice';

/** What the director must know about this device, at the top of every screen until it is mended. */
export const DeviceBanners = () => {
  const failed = useSaving(({ status }) => status === 'failed');
  const leading = useSaving((saving) => saving.leading);
  if (leading && !failed) return null;
  return (
    <Stack gap="sm" style={styles.banners}>
      {failed && (
        <Notice
          tone="warning"
          title="Not saved"
          text="This device isn’t taking changes. Keep Windrose open."
        />
      )}
      {!leading && (
        <Notice
          tone="warning"
          text="Windrose is open in another tab. This one only shows it."
          action={{ label: 'Use here', run: takeOver }}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ banners: { paddingTop: space.sm } });
