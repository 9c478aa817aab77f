export const account = {
  title: 'Account',
  editName: 'Change your name',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'The guest lists saved on this phone are removed until you sign in again.',
  signOutPending_one:
    '1 change hasn’t synced yet. It stays on this phone and is sent only when you sign in here again.',
  signOutPending_other:
    '{{count, number}} changes haven’t synced yet. They stay on this phone and are sent only when you sign in here again.',
} as const;

export const accountErrors = {} as const;
