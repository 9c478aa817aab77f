import { useIsFocused } from '@react-navigation/native';
import React, { type ReactElement, type ReactNode, useState } from 'react';

/** Mounts a screen at its first focus, so that a restored stack renders only its top screen. */
function LazyScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused ? children : null;
}

/** A navigator's `screenLayout`. */
export function renderLazyScreen({ children }: { children: ReactNode }): ReactElement {
  return <LazyScreen>{children}</LazyScreen>;
}
