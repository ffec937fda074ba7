import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { LoadProgress } from '@/domain/load-progress';
import { type UnitSystem } from '@/domain/units';
import { useSetting } from '@/hooks/use-setting';
import { formatItemTitle, formatLineWeight } from '@/ui/format/cargo';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { typography } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

const MAX_FONT_SCALE = 1.4;
/** A longer title is set smaller, on two lines. */
const MAX_DISPLAY_TITLE_LENGTH = 20;

interface NextStepText {
  caption: string;
  title: string;
  detail: string;
}

function describeNextStep(progress: LoadProgress, unitSystem: UnitSystem): NextStepText {
  const { nextEntry, notLoadedEntries, sequence } = progress;
  if (nextEntry) {
    const { item, stop, loadNumber } = nextEntry;
    return {
      caption: joinDetails('Load next', `${loadNumber} of ${sequence.length}`),
      title: formatItemTitle(item),
      detail: joinDetails(`Stop ${stop.position}`, stop.name, formatLineWeight(item, unitSystem)),
    };
  }
  if (notLoadedEntries.length === 0) {
    return {
      caption: 'Loading finished',
      title: 'All on board',
      detail: 'Secure the load before you drive.',
    };
  }
  return {
    caption: 'Loading finished',
    title: `${formatCount(notLoadedEntries.length, 'item')} stayed behind`,
    detail: notLoadedEntries.map(({ item }) => formatItemTitle(item)).join(', '),
  };
}

/** What to load next. Its height is constant, so that the list below does not move on a tick. */
export function NextItem({ progress }: { progress: LoadProgress }): ReactElement {
  const { caption, title, detail } = describeNextStep(progress, useSetting('unitSystem'));
  const { isNarrow } = useWindowLayout();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isTitleShort = title.length <= MAX_DISPLAY_TITLE_LENGTH * (isNarrow ? 0.75 : 1);
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View accessible testID="next-item">
      <AppText {...lineProps} variant="caption" color="panelCaption">
        {caption}
        {progress.nextEntry?.item.fragile && (
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="panelWarning">
            {' · fragile'}
          </AppText>
        )}
      </AppText>
      <View
        style={{ height: 2 * typography.heading.lineHeight * fontScale, justifyContent: 'center' }}
      >
        <AppText
          {...lineProps}
          variant={isTitleShort ? 'display' : 'heading'}
          color="onPanel"
          numberOfLines={isTitleShort ? 1 : 2}
        >
          {title}
        </AppText>
      </View>
      <AppText {...lineProps} color="panelCaption" ellipsizeMode="middle">
        {detail}
      </AppText>
    </View>
  );
}
