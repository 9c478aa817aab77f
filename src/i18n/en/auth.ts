export const auth = {
  welcomeTitle: 'Welcome to Turnout',
  welcomeMessage: 'Every guest through the door in seconds, with or without signal.',
  expiredTitle: 'Sign in again',
  expiredMessage:
    'Your session has ended. Your scans are safe on this phone and sync once you’re in.',
  expiredBanner: 'Your session has ended. You can keep scanning, but nothing syncs.',
  signInAgain: 'Sign in again',
  notNow: 'Not now',
  email: 'Email',
  emailPlaceholder: 'you@example.org',
  emailRequired: 'Enter your email address.',
  sendCode: 'Email me a code',
  noPassword: 'No password needed.',
  codeTitle: 'Check your email',
  codeMessage: 'Enter the 6-digit code we sent to {{email}}.',
  code: 'Sign-in code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'We sent you a new code.',
  changeEmail: 'Use a different email',
  nameTitle: 'What’s your name?',
  nameMessage: 'Your team sees it beside the guests you check in.',
  name: 'Your name',
  nameRequired: 'Enter your name.',
  continue: 'Continue',
} as const;

export const authErrors = {
  code_invalid: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  code_locked: 'Too many wrong tries. Ask for a new code.',
} as const;
