import { Text, type TextProps } from '@/components/ui/text';

/** Renders each line separately, so that an English line never takes an Arabic line's direction. */
export function Paragraphs({ texts, ...textProps }: TextProps & { texts: string[] }) {
  return texts
    .flatMap((text) => text.split('\n'))
    .map((line, index) => (
      <Text key={index} {...textProps}>
        {line || ' '}
      </Text>
    ));
}
