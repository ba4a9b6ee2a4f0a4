import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { countOf } from '../../domain/text.js';
import { useRequest } from '../../hooks/useRequest';
import { useTask } from '../../hooks/useTask';
import { canShareLink, shareLink } from '../../service/links';
import { fetchViewerCount } from '../../store/live/lifecycle';
import { useLinks } from '../../store/live/links';
import { notify } from '../../store/notices';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { LiveQr } from './LiveQr';

const VIEWER_POLL_MS = 15_000;

const ViewerCount = ({ eventId }) => {
  const linkId = useLinks(({ byEvent }) => byEvent[eventId]?.id);
  const { data, error } = useRequest(
    useCallback(() => fetchViewerCount(linkId), [linkId]),
    VIEWER_POLL_MS,
  );
  const label = data === undefined ? 'Counting viewers…' : countOf(data, 'viewer');
  return (
    <Pill icon={ViewIcon} color="teal" label={error ? 'Viewers unknown while offline' : label} />
  );
};

export const LinkDetails = ({ eventId, link: { url, code } }) => {
  const [copyUrl] = useTask(async () => {
    if (await setStringAsync(url)) notify('Link copied');
  });
  const [shareUrl] = useTask(() => shareLink(url));
  const [openUrl] = useTask(() => openURL(url));
  return (
    <Card style={styles.card}>
      <LiveQr url={url} size={210} />
      <Text variant="display" align="center">
        Event code {code}
      </Text>
      <Text variant="caption" tone="muted" align="center" selectable style={styles.url}>
        {url}
      </Text>
      <Row wrap style={styles.buttons}>
        <Button variant="outline" small icon={Copy01Icon} label="Copy" onPress={copyUrl} />
        {canShareLink && (
          <Button variant="outline" small icon={Share08Icon} label="Share" onPress={shareUrl} />
        )}
        <Button variant="outline" small icon={LinkSquare02Icon} label="Open" onPress={openUrl} />
      </Row>
      <ViewerCount eventId={eventId} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  url: { maxWidth: '100%' },
  buttons: { justifyContent: 'center' },
});
