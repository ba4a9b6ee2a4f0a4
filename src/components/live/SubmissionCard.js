import { StyleSheet } from 'react-native';
import { formatInstant } from '../../domain/dates.js';
import { displayName } from '../../domain/event/players.js';
import { playerWithKey } from '../../domain/live/approvals.js';
import { describeScore } from '../../domain/scoring/draft.js';
import { countOf } from '../../domain/text.js';
import { approveSubmissions } from '../../store/live/approvals';
import { space } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Chip } from '../common/Pill';
import { Points } from '../common/Points';
import { ButtonBar } from '../common/Screen';
import { SeatTile } from '../common/SeatTile';
import { Stamp } from '../common/Stamp';
import { Text } from '../common/Text';

/** `review` is one entry of `reviewSubmissions`. */
export const SubmissionCard = ({
  event,
  review: { submission, lines, obstacle, warnings },
  onReject,
}) => {
  const sender = playerWithKey(event, submission.by);
  return (
    <Card style={styles.card}>
      <Row wrap spread>
        <Stamp label={`Round ${submission.round} · Table ${submission.table}`} />
        <Text variant="caption" tone="muted">
          {formatInstant(submission.sentAt, 'h:mm a')}
          {sender && `, by ${sender.name}`}
        </Text>
      </Row>
      {lines.map(({ key, seat, sent, entered, differs }) => (
        <Row key={key}>
          <SeatTile seat={seat} labels={event.seatLabels} />
          <Labelled
            title={sent.playerId ? displayName(event, sent.playerId) : 'Removed player'}
            detail={
              entered && entered.points !== null && `Already entered: ${describeScore(entered)}`
            }
            detailTone={differs ? 'negative' : 'muted'}
          />
          {sent.mahjonggs > 0 && <Chip label={countOf(sent.mahjonggs, 'mahj')} />}
          <Points points={sent.points} variant="figure" />
        </Row>
      ))}
      {obstacle && <Notice tone="error" text={obstacle} />}
      {warnings.length > 0 && <Notice tone="warning" text={warnings.join(' ')} />}
      <ButtonBar>
        <Button variant="outline" small label="Reject" onPress={() => onReject(submission)} />
        {!obstacle && (
          <Button
            small
            label="Approve"
            onPress={() => approveSubmissions(event.id, [submission])}
          />
        )}
      </ButtonBar>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: space.sm } });
