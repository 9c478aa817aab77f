import React from 'react';
import { View } from 'react-native';
import { colors } from '../constants/theme';
import { type IconName, IconWell } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  /** For a disabled action, the reason. */
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** A menu of actions. Choosing one closes the sheet. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? colors.danger : undefined}
            subtitle={action.description}
            leading={
              <IconWell name={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />
            }
            trailing={null}
            isDisabled={action.isDisabled}
            isLast={index === actions.length - 1}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
