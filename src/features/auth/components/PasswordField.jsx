import { useState } from 'react';

import IconButton from '../../../components/IconButton.jsx';
import TextField from '../../../components/TextField.jsx';
import { NEW_PASSWORD_HINT } from '../authSchemas.js';

/** `isNew` lets a password manager suggest a password instead of filling in the saved one. */
export default function PasswordField({ isNew = false, ...textFieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="secondary"
          size={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...textFieldProps}
    />
  );
}
