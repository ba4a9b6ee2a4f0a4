import { useState } from 'react';
import { Button } from './Button';

/** Passes the first `initialCount` items to `children` and renders a button that loads more. */
export const ShowMore = ({ items, initialCount = 8, children }) => {
  const [count, setCount] = useState(initialCount);
  const hiddenCount = items.length - count;
  return (
    <>
      {children(items.slice(0, count))}
      {hiddenCount > 0 && (
        <Button
          variant="outline"
          small
          label={`Show more (${hiddenCount})`}
          onPress={() => setCount(count + 24)}
        />
      )}
    </>
  );
};
