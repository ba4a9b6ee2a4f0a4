import { useState } from 'react';
import { getRuleNumberError } from '../../domain/event/editSettings.js';
import { DEFAULT_RULES, LARGEST_RULE_NUMBER, RULE_SET_NAMES } from '../../domain/scoring/rules.js';
import { countOf } from '../../domain/text.js';
import { Grid, Stack } from '../common/Layout';
import { Options } from '../common/Options';
import { FoldedSection } from '../common/Section';
import { Stepper } from '../common/Stepper';
import { WorkedExample } from './WorkedExample';

const SYSTEM_OPTIONS = [
  {
    value: 'payouts',
    label: RULE_SET_NAMES.payouts,
    hint: 'Players pay the winner, as at home, so a table adds up to zero.',
  },
  {
    value: 'points',
    label: RULE_SET_NAMES.points,
    hint: 'The winner scores the card value plus bonuses, as in most tournaments.',
  },
];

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

/** Rule set picker and editor. Edits to one rule set are kept while the other is selected. */
export const RuleSetField = ({ rules, hasError, onChange }) => {
  const [rulesBySystem, setRulesBySystem] = useState(DEFAULT_RULES);

  function selectSystem(system) {
    const updated = { ...rulesBySystem, [rules.system]: rules };
    setRulesBySystem(updated);
    onChange(updated[system]);
  }

  function setThrowerPenalty(exposureCount, penalty) {
    const throwerByExposures = rules.throwerByExposures.map((value, index) =>
      index === exposureCount ? penalty : value,
    );
    onChange({ ...rules, throwerByExposures });
  }

  return (
    <Stack>
      <Options
        label="Rule set"
        minWidth={120}
        options={SYSTEM_OPTIONS}
        value={rules.system}
        onChange={selectSystem}
      />
      <WorkedExample rules={rules} />
      <FoldedSection
        title="Edit the rules"
        detail="Match your own rule sheet"
        forcedOpen={hasError}
      >
        <Grid minWidth={300} most={2} gap="lg">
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
          {rules.throwerByExposures.map((penalty, exposureCount) => (
            <RuleNumber
              key={exposureCount}
              label={`Thrower penalty, ${countOf(exposureCount, 'exposure')}`}
              value={penalty}
              onChange={(value) => setThrowerPenalty(exposureCount, value)}
            />
          ))}
        </Grid>
      </FoldedSection>
    </Stack>
  );
};
