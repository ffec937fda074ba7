import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/stack';
import { spacing } from '@/ui/tokens';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An editor is cancelled; any other screen goes back. */
  navigation?: 'back' | 'cancel';
  /** Replaces the back button, on the root screen. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  navigation = 'back',
  leading,
  actions,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading ? (
        <View style={styles.leading}>{leading}</View>
      ) : (
        <IconButton
          icon={navigation === 'back' ? ArrowLeft : X}
          label={navigation === 'back' ? 'Back' : 'Cancel'}
          onPress={navigateBack}
        />
      )}
      <Column fill style={styles.titles}>
        <AppText
          role="heading"
          variant={leading ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textLow" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  leading: { paddingHorizontal: spacing.md },
  titles: { paddingRight: spacing.sm },
});
