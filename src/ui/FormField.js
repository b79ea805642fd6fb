import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A <TextField> bound to the field `name` of a form from useSchemaForm. */
export default function FormField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
