import TextField from '../../../components/TextField.jsx';

export default function EmailField(textFieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...textFieldProps}
    />
  );
}
