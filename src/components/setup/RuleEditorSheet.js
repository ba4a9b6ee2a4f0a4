import { getRuleNumberError } from '../../domain/event/editSettings.js';
import { LARGEST_RULE_NUMBER, RULE_SET_NAMES } from '../../domain/scoring/rules.js';
import { countOf } from '../../domain/text.js';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useLayout } from '../../hooks/useLayout';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';
import { Heading } from '../common/Text';
import { WorkedExample } from './WorkedExample';

const RULE_FIELDS = {
  throwerTimes: { label: 'Thrower pays, × card value', step: 1 },
  othersTimes: { label: 'Others pay, × card value', step: 1 },
  selfPickTimes: { label: 'Self-pick, × card value', step: 1 },
  jokerlessTimes: { label: 'Jokerless, × card value', step: 1 },
  selfPickBonus: { label: 'Self-pick bonus' },
  jokerlessBonus: { label: 'Jokerless bonus' },
  wallGame: { label: 'Wall game, each player' },
  unfinished: { label: 'Unfinished, each player' },
};
const MIN_HEIGHT_FOR_PINNED_EXAMPLE = 700;

const RuleNumber = ({ step = 5, value, ...props }) => (
  <Stepper
    min={0}
    max={LARGEST_RULE_NUMBER}
    step={step}
    value={value}
    error={getRuleNumberError(value)}
    {...props}
  />
);

/** Edits each number in `rules`. The worked example stays in view when there is enough height. */
export const RuleEditorSheet = ({ rules, onChange, onClose }) => {
  const { height, scale } = useLayout();
  const isKeyboardVisible = useKeyboardVisible();
  const isExamplePinned = !isKeyboardVisible && height / scale >= MIN_HEIGHT_FOR_PINNED_EXAMPLE;

  function setThrowerPenalty(exposureCount, penalty) {
    const throwerByExposures = rules.throwerByExposures.map((value, index) =>
      index === exposureCount ? penalty : value,
    );
    onChange({ ...rules, throwerByExposures });
  }

  const footer = (
    <>
      {isExamplePinned && <WorkedExample rules={rules} />}
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={RULE_SET_NAMES[rules.system]} onClose={onClose} footer={footer}>
      {Object.entries(RULE_FIELDS)
        .filter(([field]) => field in rules)
        .map(([field, props]) => (
          <RuleNumber
            key={field}
            {...props}
            value={rules[field]}
            onChange={(value) => onChange({ ...rules, [field]: value })}
          />
        ))}
      <Heading level={3}>Thrower’s penalty, by the winner’s exposures</Heading>
      {rules.throwerByExposures.map((penalty, exposureCount) => (
        <RuleNumber
          key={exposureCount}
          label={countOf(exposureCount, 'exposure')}
          value={penalty}
          onChange={(value) => setThrowerPenalty(exposureCount, value)}
        />
      ))}
      {!isExamplePinned && <WorkedExample rules={rules} />}
    </Sheet>
  );
};
