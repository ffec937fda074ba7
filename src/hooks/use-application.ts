import { createContext } from 'react';

import type { Application } from '@/application/application';
import { useRequiredContext } from '@/ui/required-context';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  return useRequiredContext(ApplicationContext, 'AppProviders');
}
