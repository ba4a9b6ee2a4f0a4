import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useNotices } from '../../store/notices';
import { Button } from './Button';
import { Card } from './Card';
import { LatestNotice } from './LatestNotice';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

const useOpenSheets = create(() => ({ ids: [] }));

/**
 * Shows the question that `ask` or `confirm` is waiting on. iOS presents a modal only from the one
 * on top, so each open sheet has a host of its own and the topmost does the asking.
 */
export const QuestionHost = ({ sheetId }) => {
  const question = useNotices((state) => state.question);
  const onTop = useOpenSheets(({ ids }) => ids.at(-1) === sheetId);
  if (!question || !onTop) return null;

  const { title, text, lines, choices, cancelLabel, answer } = question;
  const footer = (
    <>
      {choices.map(({ label, value, variant }, index) => (
        <Button
          key={label}
          label={label}
          variant={variant ?? (index === 0 ? 'solid' : 'outline')}
          onPress={() => answer(value)}
        />
      ))}
      <Button variant="plain" small label={cancelLabel} onPress={() => answer(null)} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(null)} footer={footer}>
      {text ? <Text>{text}</Text> : null}
      {lines?.length > 0 && (
        <Card filled>
          {lines.map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
        </Card>
      )}
    </SheetFrame>
  );
};

/** A bottom sheet on a phone and a dialog on a wide screen. It is open for as long as it is rendered. */
export const Sheet = ({ footer, ...props }) => {
  const id = useId();
  const hasSheetAbove = useOpenSheets(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  const hasQuestion = useNotices(({ question }) => question !== null);
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const foot = (
    <>
      <LatestNotice errorsOnly />
      {footer}
      <QuestionHost sheetId={id} />
    </>
  );
  return <SheetFrame footer={foot} isCovered={hasSheetAbove || hasQuestion} {...props} />;
};
