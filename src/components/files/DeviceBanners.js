import { StyleSheet } from 'react-native';
import { backUpEverything } from '../../store/actions/backups';
import { useSaving } from '../../store/saving';
import { takeOver } from '../../store/startup';
import { space } from '../../theme';
import { Stack } from '../common/Layout';
import { Notice } from '../common/Notice';

/** Persistent warnings shown at the top of every screen. */
export const DeviceBanners = () => {
  const hasFailed = useSaving(({ status }) => status === 'failed');
  const isOvertaken = useSaving(({ overtaken }) => overtaken);
  const isLeader = useSaving(({ leading }) => leading);
  if (isLeader && !hasFailed) return null;
  const failureText = isOvertaken
    ? 'Another tab has saved since. Make a backup file of this tab’s changes, then reload.'
    : 'This device isn’t storing changes. You can carry on, but keep Windrose open.';
  return (
    <Stack gap="sm" style={styles.banners}>
      {hasFailed && (
        <Notice
          tone="warning"
          title="Not saved"
          text={failureText}
          action={{ label: 'Make a backup file', run: backUpEverything }}
        />
      )}
      {!isLeader && (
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
