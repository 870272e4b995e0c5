import { useState } from 'react';
import type { z } from 'zod';

type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

interface Form<Values, Output> {
  values: Values;
  errors: FieldErrors<Values>;
  /** The setter for one field. Changing a field clears its error. */
  set: <Name extends keyof Values>(name: Name) => (value: Values[Name]) => void;
  /** The parsed values, or undefined after putting each fault beside its field. */
  check: () => Output | undefined;
}

/** A small form, checked by the same schema that the server uses. */
export function useForm<Values extends object, Output>(
  schema: z.ZodType<Output>,
  initial: Values,
): Form<Values, Output> {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors<Values>>({});
  return {
    values,
    errors,
    set: (name) => (value) => {
      setValues((before) => ({ ...before, [name]: value }));
      setErrors((before) => ({ ...before, [name]: undefined }));
    },
    check: () => {
      const { data, error } = schema.safeParse(values);
      const firstFaultLast = [...(error?.issues ?? [])].reverse();
      setErrors(
        Object.fromEntries(
          firstFaultLast.map(({ path, message }) => [path[0], message]),
        ) as FieldErrors<Values>,
      );
      return data;
    },
  };
}
