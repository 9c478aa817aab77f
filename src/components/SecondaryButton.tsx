import React from 'react';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Button, type ButtonProps } from './Button';

/** The second button of a ButtonRow. In a narrow window it drops its icon, so that both fit. */
export function SecondaryButton({ icon, ...props }: Omit<ButtonProps, 'variant'>) {
  return <Button {...props} variant="outlined" icon={useIsNarrowWindow() ? undefined : icon} />;
}
