import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { formatInstant } from '../../domain/dates.js';
import { useRequest } from '../../hooks/useRequest';
import { useTask } from '../../hooks/useTask';
import { useLibrary } from '../../store/library';
import {
  disableLiveLink,
  fetchOpenLinks,
  takeOverLink,
  useEndedLinks,
} from '../../store/live/lifecycle';
import { useLinks } from '../../store/live/links';
import { useAccount } from '../../store/plus/account';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { ButtonBar } from '../common/Screen';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const LinkCard = ({ link }) => {
  const navigation = useNavigation();
  const isHeldHere = useLinks(({ byEvent }) => byEvent[link.eventId]?.id === link.id);
  const hasEvent = useLibrary(({ summaries }) => Boolean(summaries[link.eventId]));
  const [takeOver, isTakingOver] = useTask(() => takeOverLink(link));
  const [endLink] = useTask(() => disableLiveLink(link));
  return (
    <Card>
      <Row>
        <Labelled
          title={link.name}
          detail={`On since ${formatInstant(link.createdAt)}, from ${isHeldHere ? 'this' : 'another'} device`}
        />
      </Row>
      {!hasEvent && (
        <Text variant="caption" tone="muted">
          Restore this event from a backup to take its link over.
        </Text>
      )}
      <ButtonBar>
        <Button variant="danger" small label="End link" onPress={endLink} />
        {isHeldHere && (
          <Button
            variant="outline"
            small
            label="Open"
            onPress={() => navigation.navigate('LiveShare', { eventId: link.eventId })}
          />
        )}
        {!isHeldHere && hasEvent && (
          <Button small label="Take over" busy={isTakingOver} onPress={takeOver} />
        )}
      </ButtonBar>
    </Card>
  );
};

/** The account's live links on all devices, optionally filtered to `eventId`. */
export const OpenLinks = ({ eventId }) => {
  const uid = useAccount(({ user }) => user?.uid);
  const { data = [] } = useRequest(useCallback(() => fetchOpenLinks(uid), [uid]));
  const endedIds = useEndedLinks();
  const links = data.filter((link) => !endedIds[link.id] && (!eventId || link.eventId === eventId));
  if (links.length === 0) return null;
  return (
    <Section title="Links that are on">
      {links.map((link) => (
        <LinkCard key={link.id} link={link} />
      ))}
    </Section>
  );
};
