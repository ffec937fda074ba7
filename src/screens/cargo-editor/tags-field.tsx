import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { AppTextInput } from '@/components/fields/app-text-input';
import { FieldFrame } from '@/components/fields/field-frame';
import { commitPendingTag } from '@/domain/form-schemas';
import { spacing } from '@/ui/tokens';

import type { CargoControl } from './cargo-form';

export function TagsField({ control }: { control: CargoControl }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'tags' });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label="Tags" error={error?.message} isFocused={isFocused}>
      <View style={styles.content}>
        {value.tags.map((tag, index) => (
          <View key={index} style={styles.tag}>
            <Chip
              variant="tonal"
              icon={X}
              label={tag}
              accessibleName={`Remove tag ${tag}`}
              onPress={() =>
                onChange({ ...value, tags: value.tags.filter((other) => other !== tag) })
              }
            />
          </View>
        ))}
        <AppTextInput
          ref={ref}
          aria-label="Tags"
          accessibilityHint={error?.message}
          placeholder="Add tag"
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior={value.pendingText === '' ? 'blurAndSubmit' : 'submit'}
          value={value.pendingText}
          onChangeText={(pendingText) => onChange({ ...value, pendingText })}
          onSubmitEditing={() => onChange({ tags: commitPendingTag(value), pendingText: '' })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  tag: { maxWidth: '97%', paddingLeft: spacing.sm },
  input: { minWidth: 110 },
});
