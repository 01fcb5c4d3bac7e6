import type { account as source } from '../ja/account';
import type { Translation } from '../types';

export const account: Translation<typeof source> = {
  title: 'Account',
  email: 'E-mail',
  password: 'Password',
  signIn: {
    title: 'Sign in',
    headline: 'Welcome back\nto your fields.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    done: 'Signed in',
  },
  signUp: {
    title: 'Sign up',
    headline: 'Keep your fields\non every phone.',
    submit: 'Create account',
    passwordHint: '%{minimum} characters or more',
    agreement: 'By signing up, you agree to the following.',
    done: 'We sent you a confirmation e-mail',
  },
  reset: {
    title: 'Reset password',
    headline: 'We’ll e-mail you\na reset link.',
    message: 'Enter the address you signed up with.',
    submit: 'Send reset link',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If %{email} has an account, a reset link is on its way. If nothing arrives, look in your spam folder.',
    tryAgain: 'Edit address and resend',
    backToSignIn: 'Back to sign in',
  },
  errors: {
    emailRequired: 'Enter your e-mail address',
    emailInvalid: 'Enter a valid e-mail address',
    passwordRequired: 'Enter a password',
    passwordTooShort: 'Use at least %{minimum} characters',
    passwordTooLong: 'Use at most %{maximum} characters',
    emailTaken: 'This address already has an account. Sign in instead',
    invalidCredentials: 'The e-mail or password is incorrect',
    rateLimited: {
      one: 'Too many attempts. Try again in a minute.',
      other: 'Too many attempts. Try again in %{count} minutes.',
    },
    signInRestricted:
      'Too many failed sign-ins for this address. Reset your password to sign in now, or try again in an hour.',
    linkFailed: 'Couldn’t open the page',
  },
  unconfirmed: {
    title: 'Confirm your e-mail address',
    message:
      'Open the link we sent to %{email}. If this address is mistyped, you won’t be able to reset your password.',
    resend: 'Resend',
    resent: 'Confirmation e-mail sent',
  },
  trial: {
    visitorCaption: 'Not signed in',
    title: 'Trial',
    noPlanMessage: 'No plan yet. You can use the trial station.',
    visitorMessage: 'Sign in to choose a plan and keep your saved simulations on every phone.',
  },
  managePlan: 'Manage plan',
  language: 'Language',
  appearance: 'Appearance',
  followSystem: 'System',
  light: 'Light',
  dark: 'Dark',
  terms: 'Terms of Use',
  privacyPolicy: 'Privacy Policy',
  version: 'Minoribi version %{version}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your saved simulations stay in your account and return when you sign in again.',
    unsentChanges: {
      one: '1 simulation has changes that are not sent yet, and signing out discards them. To keep them, connect and wait until they are sent.',
      other:
        '%{count} simulations have changes that are not sent yet, and signing out discards them. To keep them, connect and wait until they are sent.',
    },
    confirm: 'Sign out now',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your saved simulations are deleted too, and this can’t be undone. Deleting doesn’t end a subscription, so cancel it in the store.',
    openSubscriptions: 'Open store subscriptions',
    emailLabel: 'Type your e-mail to confirm',
    emailMismatch: 'This doesn’t match your address',
  },
  sessionEnded: {
    signedOut: 'Signed out',
    accountDeleted: 'Account deleted',
    tokenRejected: 'Please sign in again',
  },
};
