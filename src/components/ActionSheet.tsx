import React from 'react';
import { View } from 'react-native';
import { ActionRow } from './ActionRow';
import type { IconName } from './Icon';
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
          <ActionRow
            key={action.label}
            {...action}
            trailing={null}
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
