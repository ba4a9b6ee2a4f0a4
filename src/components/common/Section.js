import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import { useState } from 'react';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { ListGroup, ListRow } from './ListRow';
import { Heading } from './Text';

export const Section = ({ title, accessory, gap, children }) => (
  <Stack gap={gap}>
    <Row>
      <Heading grow>{title}</Heading>
      {accessory}
    </Row>
    {children}
  </Stack>
);

/** A part of a form that stays folded until it is wanted, or until `forcedOpen` by an error in it. */
export const FoldedSection = ({ title, detail, forcedOpen, children }) => {
  const [unfolded, setUnfolded] = useState(false);
  if (forcedOpen && !unfolded) setUnfolded(true);
  return (
    <Stack gap="lg">
      <ListGroup>
        <ListRow
          title={title}
          detail={detail}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          after={<Icon icon={unfolded ? ArrowUp01Icon : ArrowDown01Icon} />}
        />
      </ListGroup>
      {unfolded && children}
    </Stack>
  );
};
