import { createContext } from 'react';

import type { OpenSheet, SheetImportStore } from '@/application/route-sheet/sheet-import-store';
import { useRequiredContext } from '@/ui/required-context';

interface ReviewContextValue extends OpenSheet {
  store: SheetImportStore;
}

export const ReviewContext = createContext<ReviewContextValue | null>(null);

export function useReview(): ReviewContextValue {
  return useRequiredContext(ReviewContext, 'RouteSheetImportScreen');
}
