import { RULE_SET_NAMES } from '../../domain/scoring/rules.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { ListGroup, ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { lookOf } from '../event/sections';

/** Shows the rule set that will be printed, with a link to Event Setup. */
export const RuleSetRow = ({ event }) => {
  const go = useEventNavigation(event.id);
  return (
    <ListGroup>
      <ListRow
        {...lookOf('ScoreEntry')}
        title={RULE_SET_NAMES[event.rules.system]}
        detail="The rules that will print"
        onPress={() => go.to('EventSetup')}
        after={
          <Text variant="strong" tone="green">
            Change
          </Text>
        }
      />
    </ListGroup>
  );
};
