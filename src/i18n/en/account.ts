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
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Events you created pass to another organizer on their team. Those without one are deleted with their guests and payment records. This can’t be undone.',
  deletePending_one: '1 change on this phone hasn’t synced and will be lost.',
  deletePending_other: '{{count, number}} changes on this phone haven’t synced and will be lost.',
  deleteConfirm: 'Delete for good',
} as const;

export const accountErrors = {
  owns_active_event: 'Guests are counting on {{name}}. Archive it or add another organizer first.',
} as const;
