import { useState } from 'react';
import { IconButton } from '../IconButton/IconButton';

/** Returns the props that make text fields passphrase fields, and their toggle. */
export function usePassphraseInput() {
  const [isVisible, setIsVisible] = useState(false);
  return {
    inputProps: {
      secureTextEntry: !isVisible,
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
    } as const,
    visibilityButton: (
      <IconButton
        icon={isVisible ? 'eye-slash' : 'eye'}
        label={isVisible ? 'Hide passphrase' : 'Show passphrase'}
        variant="plain"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
