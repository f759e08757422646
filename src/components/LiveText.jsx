import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from './AppText.jsx';

/**
 * Text that screen readers announce when it changes, and with `role="alert"` also when it appears.
 * `aria-live` cannot do this: Text ignores it on Android, and iOS has no live regions.
 */
export default function LiveText({ children, ...textProps }) {
  const text = Children.toArray(children).join('');
  const announcedTextRef = useRef(textProps.role === 'alert' ? null : text);

  useEffect(() => {
    if (announcedTextRef.current !== text) {
      announcedTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <AppText {...textProps}>{text}</AppText>;
}
