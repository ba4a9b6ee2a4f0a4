import { useState } from 'react';
import { fieldErrors } from '../../domain/fieldErrors.js';
import { CREDENTIAL_RULES, MIN_PASSWORD_LENGTH } from '../../domain/plus/credentials.js';
import { useForm } from '../../hooks/useForm';
import { useTask } from '../../hooks/useTask';
import { reasonFor } from '../../store/notices';
import { createAccount, deleteAccount, resetPassword, signIn } from '../../store/plus/session';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

const MODES = {
  signIn: { title: 'Sign in', action: signIn },
  create: {
    title: 'Create account',
    action: createAccount,
    passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  },
  reset: {
    title: 'Reset password',
    action: resetPassword,
    text: 'We’ll email you a link to choose a new one.',
  },
  remove: {
    title: 'Delete account',
    action: deleteAccount,
    text: 'Your login, live links, ladder and cloud backups are removed for good. The events on this device stay. A subscription must be cancelled in the store where you bought it.',
  },
};

/** `initialMode` is a key of CREDENTIAL_RULES. */
export const CredentialsSheet = ({ initialMode, onClose }) => {
  const [mode, setMode] = useState(initialMode);
  const [serverError, setServerError] = useState(null);
  const rules = CREDENTIAL_RULES[mode];
  const form = useForm({ email: '', password: '' }, (values) =>
    fieldErrors(rules, { ...values, email: values.email.trim() }),
  );
  const { title, action, text, passwordHint } = MODES[mode];

  const [submitForm, isBusy] = useTask(async () => {
    setServerError(null);
    if (!form.checkValidity()) return;
    await action({ ...form.values, email: form.values.email.trim() });
    onClose();
  }, setServerError);

  function switchToReset() {
    setServerError(null);
    setMode('reset');
  }

  const footer = (
    <>
      {serverError && <Notice tone="error" text={reasonFor(serverError)} />}
      <Button
        variant={mode === 'remove' ? 'danger' : 'solid'}
        label={title}
        busy={isBusy}
        onPress={submitForm}
      />
      {mode === 'signIn' && (
        <Button variant="plain" small label="Forgot your password?" onPress={switchToReset} />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {text && <Text>{text}</Text>}
      {rules.email && (
        <TextField
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoFocus
          {...form.bindText('email')}
        />
      )}
      {rules.password && (
        <TextField
          label="Password"
          hint={passwordHint}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={mode === 'create' ? 'new-password' : 'current-password'}
          onSubmitEditing={submitForm}
          {...form.bindText('password')}
        />
      )}
    </Sheet>
  );
};
