import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface InputProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

interface InputBoxProps extends InputProps {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

function InputBox({
  label,
  onChange,
  invalid = false,
  before,
  after,
  ...input
}: InputBoxProps): ReactElement {
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-neutral web:outline-neutral' : 'border-muted';

  // Focus scrolls the field into view, so that a refused Save never looks like a dead button.
  useEffect(() => {
    if (invalid) ref.current?.focus();
  }, [invalid]);

  return (
    <View
      className={`flex-row items-center gap-2 rounded-button border bg-card px-4 web:focus-within:outline web:focus-within:outline-1 ${invalid ? 'border-danger web:outline-danger' : border}`}
    >
      {before}
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={invalid}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 py-3 font-body text-input text-ink placeholder:text-muted web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-13'}`}
        {...input}
      />
      {after}
    </View>
  );
}

type TextFieldProps = InputProps & FieldProps & { unit?: string };

export function TextField({ hint, error, unit, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <InputBox
        invalid={Boolean(error)}
        after={unit ? <Text color="muted">{unit}</Text> : null}
        {...input}
      />
    </Field>
  );
}

export function SearchField(input: InputProps): ReactElement {
  const clearButton = input.value !== '' && (
    <View className="-mr-3">
      <IconButton label="Clear search" icon={X} onPress={() => input.onChange('')} />
    </View>
  );
  return (
    <InputBox
      role="searchbox"
      placeholder={input.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon glyph={Search} color="muted" />}
      after={clearButton}
      {...input}
    />
  );
}
