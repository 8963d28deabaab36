import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Chip } from './chip';
import { Field } from './field';
import { Row } from './stack';

type FormChipFieldProps<Values extends FieldValues, Output, Option> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: readonly Option[];
  formatOption?: (option: Option) => string;
};

/** One chip for each of `options`, bound to a field of a react-hook-form form. */
export function FormChipField<Values extends FieldValues, Output, Option extends string | number>(
  props: FormChipFieldProps<Values, Output, Option>,
) {
  const { control, name, label, options, formatOption = String } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={formatOption(option)}
            isSelected={option === field.value}
            onPress={() => field.onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
