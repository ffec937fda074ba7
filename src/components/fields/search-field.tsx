import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { createStyleHook } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { AppTextInput, type AppTextInputProps } from './app-text-input';

interface SearchFieldProps extends AppTextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon source={Search} color="textLow" size={20} />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label="Clear text" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: palette.surfaceVariant,
  },
}));
