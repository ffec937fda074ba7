import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { deviceServices } from '@/infrastructure/device-services';

function ProductionApp(): ReactElement {
  return <AppRoot services={deviceServices} />;
}

registerRootComponent(ProductionApp);
