import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';

/** Submits `form`, a result of `useRequestForm`, and shows its error above itself. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <Notice message={form.errorMessage} />
      <Button isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
