import type { ReactElement } from 'react';

import type { PlanUpdate } from '@/application/backup/preview-import';
import { StopNumber } from '@/components/markers';
import { RowText } from '@/components/menu-row';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { Column } from '@/components/stack';
import type { Backup } from '@/domain/backup/backup-format';
import { findLocalMarks, type LocalMarks } from '@/domain/backup/local-marks';
import { formatItemProblem, formatItemTitle } from '@/ui/format/cargo';
import { joinDetails } from '@/ui/format/phrases';

import { BackupPanel } from './backup-panel';
import { describeLocalMarks } from './import-messages';
import { PreviewList } from './preview-list';
import { VersionComparison } from './version-comparison';

function renderLocalMarks({ stop, item, ticks, hasProblem }: LocalMarks): ReactElement {
  return (
    <>
      <StopNumber value={stop.position} />
      <RowText
        title={item ? formatItemTitle(item) : stop.name}
        description={joinDetails(
          ticks.length > 0 && `Ticked ${ticks.join(' and ')}`,
          hasProblem && item && formatItemProblem(item),
        )}
      />
    </>
  );
}

interface UpdatePreviewProps {
  backup: Backup;
  update: PlanUpdate;
}

/** Compares a one-plan backup with the stored version of that plan. */
export function UpdatePreview({ backup, update }: UpdatePreviewProps): ReactElement {
  const localMarks = findLocalMarks(update.local, update.incoming);
  const hasLocalMarks = localMarks.length > 0;
  return (
    <PreviewList
      overview={
        <>
          <BackupPanel backup={backup} planName={update.incoming.plan.name} />
          <Notice
            tone={hasLocalMarks ? 'warning' : 'success'}
            title={describeLocalMarks(localMarks)}
            message="Update uses the file and keeps this phone’s version as an archived copy. Merge keeps both in your list."
          />
        </>
      }
      heading={
        <Column gap="sm">
          <VersionComparison {...update} />
          {hasLocalMarks && <SectionHeader title="Only on this phone" />}
        </Column>
      }
      entries={localMarks}
      renderEntry={renderLocalMarks}
    />
  );
}
