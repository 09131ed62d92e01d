import type { auth as french } from '../fr/auth';

export const auth: typeof french = {
  welcome: {
    title: 'Welcome',
    tagline: 'The electric pedicab for you and your parcels.',
    ecologicalTitle: 'Ecological',
    ecologicalText: 'No exhaust fumes',
    fastTitle: 'Fast',
    fastText: 'Along the cycle lanes',
    economicalTitle: 'Economical',
    economicalText: 'A fixed price, known up front',
    signUp: 'Create an account',
    signIn: 'Sign in',
  },
  fields: {
    firstName: 'First name',
    lastName: 'Last name',
    phone: 'Phone',
    phoneHint: 'Your driver uses it to reach you.',
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    currentPassword: 'Current password',
    passwordHint: 'At least 10 characters.',
  },
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    useCode: 'Email me a code instead',
    forgotPassword: 'Forgot your password?',
  },
  signUp: {
    title: 'Create an account',
    submit: 'Continue',
    nextSteps: 'We confirm your email with a code, then you can add a card.',
    hasAccount: 'I already have an account',
  },
  codeSignIn: {
    title: 'Sign in with a code',
    intro: 'No password needed: we send you a 6-digit code.',
  },
  resetPassword: {
    title: 'Forgotten password',
    intro: 'We send you a code so that you can choose a new password.',
    submit: 'Save and sign in',
  },
  invitation: {
    title: 'Join the team',
    intro:
      'Enter the email that received the invitation. A code will let you choose your password.',
  },
  code: {
    request: 'Send the code',
    title: 'Enter the code',
    label: '6-digit code',
    sentTo: 'Check the inbox of {{email}}. The code is valid for 10 minutes.',
    incomplete: 'Enter all 6 digits.',
    submit: 'Confirm',
    resend: 'Resend the code',
    resendIn: 'Resend the code in {{seconds}} s',
    resent: 'A new code has been sent.',
  },
};
