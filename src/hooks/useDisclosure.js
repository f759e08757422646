import { useCallback, useState } from 'react';

/** Visibility state of a sheet, dialog or menu. */
export function useDisclosure() {
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback(() => setIsVisible(true), []);
  const close = useCallback(() => setIsVisible(false), []);
  return { isVisible, open, close };
}
