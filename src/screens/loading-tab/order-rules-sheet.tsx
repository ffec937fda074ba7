import MapPin from 'lucide-react-native/icons/map-pin';
import Weight from 'lucide-react-native/icons/weight';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ExplanationRow } from '@/components/explanation-row';
import { Sheet, SheetBody } from '@/components/overlays/sheet';
import { FULL_DISCLAIMER } from '@/ui/disclaimers';

export function OrderRulesSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="How this order works" subtitle="Three rules, in this order." onClose={onClose}>
      <SheetBody>
        <ExplanationRow
          icon={MapPin}
          title="The last stop loads first"
          text="It goes in deepest, so each delivery is at the door when you arrive."
        />
        <ExplanationRow
          icon={Wine}
          tone="warning"
          title="Fragile cargo loads later"
          text="It follows the other cargo for its stop, even when it is heavier."
        />
        <ExplanationRow
          icon={Weight}
          title="Heavy before light"
          text="Otherwise the heaviest line goes first. No weight counts as 0, and ties go by label."
        />
        <AppText variant="detail" color="textLow">
          {FULL_DISCLAIMER}
        </AppText>
        <Button variant="secondary" label="Got it" onPress={onClose} />
      </SheetBody>
    </Sheet>
  );
}
