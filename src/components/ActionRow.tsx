import React, { type ComponentProps } from 'react';
import { colors } from '../constants/theme';
import type { SheetAction } from './ActionSheet';
import { IconWell } from './Icon';
import { ListRow } from './ListRow';

type ActionRowProps = SheetAction & Pick<ComponentProps<typeof ListRow>, 'isLast' | 'trailing'>;

export function ActionRow({
  icon,
  label,
  description,
  isDestructive,
  ...rowProps
}: ActionRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      titleColor={isDestructive ? colors.danger : undefined}
      subtitle={description}
      leading={<IconWell name={icon} tone={isDestructive ? 'danger' : 'accent'} />}
    />
  );
}
