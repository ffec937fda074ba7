import { useKeepAwake } from 'expo-keep-awake';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { SearchField } from '@/components/fields/search-field';
import { IconButton } from '@/components/icon-button';
import { Gutter } from '@/components/layout/gutter';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { SplitView } from '@/components/layout/split-view';
import type { MenuAction } from '@/components/menu-group';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { useWindowLayout } from '@/ui/window-layout';

import type { CargoFinder } from './use-cargo-finder';

interface ChecklistScreenProps {
  title: string;
  planName: string;
  menuActions: readonly MenuAction[];
  finder: CargoFinder;
  /** The diagram and the progress. They stay beside or above the list where there is room. */
  overview: ReactNode;
  /** Stays above the list in place of `overview`, in a short window and during a search. */
  compactOverview: ReactNode;
  /** What `compactOverview` leaves out. In a short window it scrolls with the list. */
  overviewRemainder: ReactElement;
  renderList: (listHeader: ReactElement | null) => ReactNode;
  footer: ReactNode;
}

/** The frame of the load checklist and the unload checklist. */
export function ChecklistScreen({
  title,
  planName,
  menuActions,
  finder: { query, setQuery, submitCode },
  overview,
  compactOverview,
  overviewRemainder,
  renderList,
  footer,
}: ChecklistScreenProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { isWide, isShort } = useWindowLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const searchInputRef = useRef<TextInput>(null);
  const isSearching = query !== null;

  const headerActions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={isSearching ? 'Close search' : 'Find cargo'}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <IconButton
        icon={EllipsisVertical}
        label="Checklist options"
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={title} subtitle={planName} actions={headerActions} />}
      footer={!isSearching && footer}
    >
      <SplitView sidebar={overview}>
        {isSearching && (
          <Gutter>
            <SearchField
              ref={searchInputRef}
              autoFocus
              placeholder="Label, tag or stop"
              submitBehavior="submit"
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={async ({ nativeEvent }) => {
                await submitCode(nativeEvent.text);
                // A confirmation takes the focus, and the next scan needs it back.
                setTimeout(() => searchInputRef.current?.focus());
              }}
            />
          </Gutter>
        )}
        {!isWide && <Gutter>{isShort || isSearching ? compactOverview : overview}</Gutter>}
        {renderList(isShort && !isWide && !isSearching ? overviewRemainder : null)}
      </SplitView>
      {isMenuOpen && (
        <ActionSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
