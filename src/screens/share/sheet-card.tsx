import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';

import type { SheetSummary } from './sheet-summaries';
import { SheetThumbnail } from './sheet-thumbnail';
import type { ShareActions } from './use-share-actions';

interface SheetCardProps {
  sheet: SheetSummary;
  actions: ShareActions;
}

export function SheetCard({ sheet, actions }: SheetCardProps): ReactElement {
  const { kind, title, description, badges, isAvailable, isPrimary } = sheet;
  const disabled = actions.isBusy || !isAvailable;
  return (
    <Card role="group" aria-label={title}>
      <Row gap="lg">
        <SheetThumbnail kind={kind} />
        <Column fill gap="xs">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="textMedium">
            {description}
          </AppText>
          <Row wrap gap="xs">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Column>
      </Row>
      <ButtonRow
        secondary={
          <Button
            variant="secondary"
            icon={Share}
            label="Share PDF"
            disabled={disabled}
            onPress={() => actions.shareSheet(kind)}
          />
        }
        primary={
          <Button
            variant={isPrimary ? 'primary' : 'secondary'}
            icon={Printer}
            label="Print"
            disabled={disabled}
            onPress={() => actions.printSheet(kind)}
          />
        }
      />
    </Card>
  );
}
