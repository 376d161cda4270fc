import { useRef, useState } from 'react';
import type { z } from 'zod';
import { shallow } from 'zustand/shallow';

export interface FormStatus {
  isDirty: boolean;
  wasSubmitted(): boolean;
}

interface FieldBinding<T> {
  value: T;
  onChange: (value: T) => void;
  error: string | undefined;
}

export interface Form<Input, Output> extends FormStatus {
  values: Input;
  /** The clean values, while every field is valid. */
  parsed: Output | undefined;
  /** The props for one control. */
  field<K extends keyof Input>(name: K): FieldBinding<Input[K]>;
  /** Shows every error, or hands on the clean values: once, until something is changed. */
  submit(onValid: (fields: Output) => void): void;
  /** Starts afresh from these values. */
  reset(values: Input): void;
}

/** Form state over a zod schema. What was typed stays as typed. */
export function useForm<Input extends object, Output>(
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<Input>,
): Form<Input, Output> {
  const [pristine, setPristine] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const submitted = useRef(false);
  const result = schema.safeParse(values);

  return {
    values,
    parsed: result.data,
    isDirty: !shallow(values, pristine),
    wasSubmitted: () => submitted.current,
    field: (name) => ({
      value: values[name],
      onChange(value) {
        submitted.current = false;
        setValues((current) => ({ ...current, [name]: value }));
      },
      // A field that is still blank isn't a mistake until the user tries to save.
      error:
        showsAllErrors || values[name] !== ''
          ? result.error?.issues.find((issue) => issue.path[0] === name)?.message
          : undefined,
    }),
    submit(onValid) {
      if (!result.success) return setShowsAllErrors(true);
      if (submitted.current) return;
      submitted.current = true;
      onValid(result.data);
    },
    reset(next) {
      setPristine(next);
      setValues(next);
      setShowsAllErrors(false);
    },
  };
}
