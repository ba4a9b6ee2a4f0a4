import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Hero } from '../../components/common/Hero';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { getMessageError } from '../../domain/board/messages.js';
import { LIMITS } from '../../domain/limits.js';
import { lengthOf, tidy } from '../../domain/text.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { clearMessage, postMessage } from '../../store/actions/board';

const PRESET_MESSAGES = [
  'Please take your seats.',
  'Finish this game, but don’t start another.',
  'Please bring your score card to the desk.',
  'Lunch is served.',
];

const MessageList = ({ title, messages, onPost }) =>
  messages.length > 0 && (
    <Section title={title}>
      <ListGroup>
        {messages.map((message) => (
          <ListRow
            key={message}
            title={message}
            onPress={() => onPost(message)}
            after={
              <Text variant="stamp" tone="green">
                Post
              </Text>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );

export const MessagesScreen = ({ event }) => {
  const [input, setInput] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const length = lengthOf(tidy(input));
  useLeaveGuard(length > 0);

  const postText = (message) => postMessage(event.id, message);
  const postInput = async () => {
    setSubmitted(Boolean(getMessageError(input)));
    if (!getMessageError(input) && (await postText(input))) setInput('');
  };

  const footer = (
    <ButtonBar>
      <Button label="Post message" onPress={postInput} />
    </ButtonBar>
  );

  return (
    <Screen title="Messages" width="narrow" footer={footer}>
      {event.message ? (
        <Hero eyebrow="Showing now">
          <Text variant="heading" tone="white">
            {event.message}
          </Text>
          <Button
            variant="onHero"
            small
            label="Clear message"
            onPress={() => clearMessage(event.id)}
          />
        </Hero>
      ) : (
        <Notice text="A message shows along the foot of the wall board, and on the live page." />
      )}
      <TextField
        label="Message"
        multiline
        autoCorrect
        value={input}
        onChangeText={setInput}
        hint={`${length} of ${LIMITS.messageLength} characters`}
        error={(submitted || length > 0) && getMessageError(input)}
      />
      <MessageList
        title="Recent"
        messages={event.recentMessages.filter((each) => each !== event.message)}
        onPost={postText}
      />
      <MessageList
        title="Ready to post"
        messages={PRESET_MESSAGES.filter((each) => !event.recentMessages.includes(each))}
        onPost={postText}
      />
    </Screen>
  );
};
