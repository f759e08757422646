import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form whose values `sendRequest` sends to the server. A rejection appears beside the fields
 * that it names, or else as `errorMessage`.
 */
export function useRequestForm({ schema, defaultValues, sendRequest }) {
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });

  function showRequestError(error) {
    const fieldNames = Object.keys(defaultValues).filter((name) => error.fields?.[name]);
    fieldNames.forEach((name) => setError(name, { message: error.fields[name] }));
    if (fieldNames.length === 0) {
      setError('root', { message: error.message });
    }
  }

  return {
    control,
    setFocus,
    getValues,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
    submit: handleSubmit((values) => sendRequest(values).catch(showRequestError)),
  };
}
