import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from './card';
import { Icon } from './icon';
import { IconMarker } from './markers';
import { MenuRow } from './menu-row';
import { SectionHeader } from './section-header';

export interface MenuAction {
  title: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface MenuGroupProps {
  title: string;
  actions: readonly MenuAction[];
}

/** A captioned card of actions, as in the settings. */
export function MenuGroup({ title, actions }: MenuGroupProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      {actions.map(({ icon, destructive, ...rowProps }, index) => (
        <CardRow key={rowProps.title} isFirst={index === 0} isLast={index === actions.length - 1}>
          <MenuRow
            {...rowProps}
            leading={<IconMarker icon={icon} tone={destructive ? 'error' : 'info'} />}
            trailing={<Icon source={ChevronRight} color="textLow" />}
          />
        </CardRow>
      ))}
    </View>
  );
}
