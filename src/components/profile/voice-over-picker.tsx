import { type PropsWithChildren, useState } from 'react';
import { Platform, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';

type VoiceOverPickerProps = PropsWithChildren<{
  label: string;
  options: readonly string[];
  value: string;
  onChange: (option: string) => void;
}>;

/**
 * element-dropdown puts its list inside an accessible backdrop, and VoiceOver, unlike TalkBack,
 * cannot focus the children of an accessible view. So a VoiceOver double tap opens this sheet.
 */
export function VoiceOverPicker(props: VoiceOverPickerProps) {
  const { label, options, value, onChange, children } = props;
  const [isOpen, setIsOpen] = useState(false);
  if (Platform.OS !== 'ios') return children;

  function selectOption(option: string) {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-valuetext={value}
        onAccessibilityTap={() => setIsOpen(true)}
      >
        {children}
      </View>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Row wrap role="radiogroup">
            {options.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
