import { View } from 'react-native';
import { useLiveLink } from '../../hooks/useLiveLink';
import { Row, Stack } from '../common/Layout';
import { Logo } from '../common/Logo';
import { LiveQr } from '../live/LiveQr';
import { BoardText, useBoardScale } from './BoardText';

export const BoardHeader = ({ event, title }) => {
  const { unit } = useBoardScale();
  const link = useLiveLink(event.id);
  return (
    <Row style={{ gap: 18 * unit }}>
      <Logo height={72 * unit} />
      <Stack gap="none" grow>
        <BoardText size={26} tone="muted" numberOfLines={1}>
          {event.name}
        </BoardText>
        <BoardText size={link ? 42 : 48} heavy role="heading" aria-level={1}>
          {title}
        </BoardText>
      </Stack>
      {link && (
        <>
          <View>
            <BoardText size={20} tone="muted">
              Code
            </BoardText>
            <BoardText size={32} heavy>
              {link.code}
            </BoardText>
          </View>
          <LiveQr url={link.url} size={120 * unit} />
        </>
      )}
    </Row>
  );
};
