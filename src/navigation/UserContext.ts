import type { User } from '../api/types';
import { createRequiredContext } from '../hooks/createRequiredContext';

/** `useUser` returns the signed-in user in every screen behind sign-in. */
export const [UserContext, useUser] = createRequiredContext<User>('User');
