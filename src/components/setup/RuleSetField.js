import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import { useState } from 'react';
import { DEFAULT_RULES, RULE_SET_NAMES } from '../../domain/scoring/rules.js';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Stack } from '../common/Layout';
import { Options } from '../common/Options';
import { RuleEditorSheet } from './RuleEditorSheet';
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

/** Rule set picker and editor. Edits to one rule set are kept while the other is selected. */
export const RuleSetField = ({ rules, error, onChange }) => {
  const [isEditing, setEditing] = useState(false);
  const [rulesBySystem, setRulesBySystem] = useState(DEFAULT_RULES);

  function selectSystem(system) {
    const updated = { ...rulesBySystem, [rules.system]: rules };
    setRulesBySystem(updated);
    onChange(updated[system]);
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
      <FieldError error={error} />
      <Button
        variant="outline"
        small
        icon={PencilEdit01Icon}
        label="Edit the rules"
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <RuleEditorSheet rules={rules} onChange={onChange} onClose={() => setEditing(false)} />
      )}
    </Stack>
  );
};
