import { string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

const email = string()
  .required('Enter your email.')
  .email('That doesn’t look like an email address.');

const password = string().required('Enter your password.');

const tooShort = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export const CREDENTIAL_RULES = {
  signIn: { email, password },
  create: { email, password: string().min(MIN_PASSWORD_LENGTH, tooShort) },
  reset: { email },
  remove: { password },
};
