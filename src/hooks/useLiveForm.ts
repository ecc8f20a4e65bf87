import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';

type ObjectSchema<Input, Output> = z.ZodType<Output, Input> & {
  shape: Record<string, z.ZodType>;
};

/** A form that parses its input on every keystroke, for a live result. */
export function useLiveForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(schema: ObjectSchema<Input, Output>, defaultValues: DefaultValues<Input>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const input = useWatch({ control: form.control });
  const validFields = Object.fromEntries(
    Object.entries(schema.shape).map(([name, fieldSchema]) => [
      name,
      fieldSchema.safeParse(input[name]).data,
    ]),
  ) as Partial<Output>;

  return {
    form,
    /** Each field on its own; undefined while it is invalid. */
    validFields,
    /** Undefined while any field is invalid. */
    values: schema.safeParse(input).data,
  };
}
