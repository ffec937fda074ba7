import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

export function SaveErrorNotice({ message }: { message: string | null }): ReactElement | null {
  if (message === null) return null;
  return <Notice tone="error" title="Could not save" message={message} />;
}
