import { useFormContext } from 'react-hook-form';

import TextField from '../../../components/TextField.jsx';

/** Autofill is off because it would offer the owner's own number and address. */
export default function ContactFields() {
  const { setFocus } = useFormContext();
  return (
    <>
      <TextField
        name="guestPhone"
        label="Phone"
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('guestEmail')}
      />
      <TextField
        name="guestEmail"
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
