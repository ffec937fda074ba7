import type { ReactElement } from 'react';

import { Gutter } from '@/components/layout/gutter';
import { Notice } from '@/components/notice';
import { usePlanState } from '@/hooks/use-plan-state';
import { formatCount } from '@/ui/format/phrases';

export function UnreadablePlansNotice(): ReactElement | null {
  const unreadableCount = usePlanState((state) => state.unreadableIds.size);
  if (unreadableCount === 0) return null;
  return (
    <Gutter>
      <Notice
        tone="warning"
        title={`${formatCount(unreadableCount, 'plan')} could not be read`}
        message="Nothing was deleted. Restart the app, or import a backup."
      />
    </Gutter>
  );
}
