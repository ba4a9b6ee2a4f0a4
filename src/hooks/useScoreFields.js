import { useRef, useState } from 'react';
import { applyKey } from '../domain/scoring/draft.js';

/**
 * Focus order and keypad input for a set of score fields. `fields` is
 * `[{ key, type, value, onChange, isSkipped }]`, where Next passes over an `isSkipped` field.
 * Next on the last field calls `onSubmit(focusField)`.
 */
export function useScoreFields(fields, onSubmit) {
  const inputs = useRef(new Map());
  // While `prefix` is not null, the next digit replaces the field's text with `prefix + digit`.
  const [focus, setFocus] = useState({ key: fields[0].key, prefix: '' });
  const active = fields.find(({ key }) => key === focus.key) ?? fields[0];

  function focusField(key) {
    setFocus({ key, prefix: '' });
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
    const isDigit = /^\d$/.test(key);
    const text = isDigit ? (focus.prefix ?? active.value) : active.value;
    active.onChange(applyKey(text, key, active.type));
    const keepsPrefix = key === 'sign' && focus.prefix !== null;
    setFocus({
      key: active.key,
      prefix: keepsPrefix ? applyKey(focus.prefix, key, active.type) : null,
    });
    if (key === 'blank') moveFocus(active, 1);
  }

  const bindInput = (field) => ({
    ref: (input) => void inputs.current.set(field.key, input),
    value: field.value,
    isActive: field === active,
    onChangeText: field.onChange,
    onFocus: () => setFocus({ key: field.key, prefix: '' }),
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
