import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import type { MenuAction } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';

import { Sheet, type SheetProps } from './sheet';

export interface SheetAction extends MenuAction {
  /** Skips `onClose`, for an action that replaces the sheet with another one. */
  keepsOpen?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ icon, destructive, keepsOpen, onPress, ...rowProps }) => (
        <MenuRow
          key={rowProps.title}
          {...rowProps}
          titleColor={destructive ? 'error' : 'textHigh'}
          leading={<Icon source={icon} color={destructive ? 'error' : 'textMedium'} />}
          onPress={() => {
            if (!keepsOpen) sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
