import { useRef, useState } from 'react';
import { applyKey } from '../domain/scoring/draft.js';

/**
 * Focus order and keypad input for a set of score fields. `fields` is
 * `[{ key, type, value, onChange, isSkipped }]`, where Next passes over an `isSkipped` field.
 * Next on the last field calls `onSubmit(focusField)`.
 */
export function useScoreFields(fields, onSubmit) {
  const inputs = useRef(new Map());
  const [focus, setFocus] = useState({ key: fields[0].key, isPristine: true });
  const active = fields.find(({ key }) => key === focus.key) ?? fields[0];

  function focusField(key) {
    setFocus({ key, isPristine: true });
    inputs.current.get(key)?.focus();
  }

  function moveFocus(from, step) {
    const stops = fields.filter((field) => field === from || !field.isSkipped);
    const next = stops[stops.indexOf(from) + step];
    if (next) focusField(next.key);
    return Boolean(next);
  }

  const submitFields = () => onSubmit(focusField);

  function advanceFrom(field) {
    if (!moveFocus(field, 1)) submitFields();
  }

  function pressKey(key) {
    if (key === 'next') return advanceFrom(active);
    active.onChange(applyKey(active.value, key, { field: active.type, replace: focus.isPristine }));
    setFocus({ key: active.key, isPristine: false });
    if (key === 'blank') moveFocus(active, 1);
  }

  const bindInput = (field) => ({
    ref: (input) => void inputs.current.set(field.key, input),
    value: field.value,
    isActive: field === active,
    onChangeText: field.onChange,
    onFocus: () => setFocus({ key: field.key, isPristine: true }),
    onSubmitEditing: () => advanceFrom(field),
    onKeyPress(keyEvent) {
      const step = { ArrowUp: -1, ArrowDown: 1 }[keyEvent.nativeEvent.key];
      if (!step) return;
      keyEvent.preventDefault();
      moveFocus(field, step);
    },
  });

  return { bindInput, pressKey, submitFields };
}
