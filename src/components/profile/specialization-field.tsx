import { SPECIALIZATIONS } from '@loupe/domain/profile/schemas';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { Field, fieldStyles } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, maxFontScales, radii, sizes, spacing, typography } from '@/constants/theme';

import { DropdownHeader } from './dropdown-header';
import type { ProfileControlProps } from './use-profile-form';
import { VoiceOverPicker } from './voice-over-picker';

const LABEL = 'Specialization';
const PLACEHOLDER = 'Choose one';
const MENU_MAX_HEIGHT = 440;

type Option = { name: string };
const OPTIONS: Option[] = SPECIALIZATIONS.map((name) => ({ name }));

export function SpecializationField({ control }: ProfileControlProps) {
  const { field, fieldState } = useController({ control, name: 'specialization' });
  const dropdownRef = useRef<IDropdownRef>(null);
  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <VoiceOverPicker
        label={LABEL}
        options={SPECIALIZATIONS}
        value={field.value}
        onChange={field.onChange}
      >
        <Dropdown
          ref={dropdownRef}
          data={OPTIONS}
          labelField="name"
          valueField="name"
          value={field.value}
          placeholder={PLACEHOLDER}
          onChange={({ name }: Option) => field.onChange(name)}
          onFocus={() => Keyboard.dismiss()}
          // Below the field, a small screen has room for only three options.
          mode="modal"
          // A tablet ignores `mode`, and by default reverses a list that opens above its field.
          inverted={false}
          maxHeight={MENU_MAX_HEIGHT}
          backgroundColor={colors.scrim}
          autoScroll={false}
          // The search slot is the only place for content that stays above the options.
          search
          renderInputSearch={() => (
            <DropdownHeader title={LABEL} onClose={() => dropdownRef.current?.close()} />
          )}
          renderItem={renderOption}
          renderRightIcon={() => <Icon name="chevron-down" color="secondaryText" />}
          // The library's own wrappers take no role, so the elements inside them carry one.
          selectedTextProps={{
            maxFontSizeMultiplier: maxFontScales.default,
            role: 'button',
            'aria-label': `${LABEL}, ${field.value || PLACEHOLDER}`,
          }}
          flatListProps={{ role: 'radiogroup', accessibilityLabel: LABEL }}
          activeColor={colors.tint}
          style={[fieldStyles.frame, fieldState.invalid && fieldStyles.invalid]}
          containerStyle={styles.menu}
          selectedTextStyle={styles.value}
          placeholderStyle={[styles.value, styles.placeholder]}
        />
      </VoiceOverPicker>
    </Field>
  );
}

function renderOption({ name }: Option, isSelected = false) {
  return (
    <Row role="radio" aria-label={name} aria-checked={isSelected} accessible style={styles.option}>
      <Column fill>
        <Text>{name}</Text>
      </Column>
      {isSelected && <Icon name="checkmark" color="accentDark" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { ...typography.body, paddingVertical: spacing.md, color: colors.text },
  placeholder: { color: colors.secondaryText },
  menu: {
    overflow: 'hidden',
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 0,
  },
  option: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
