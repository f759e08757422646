import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { toFormErrors } from '../formValues.js';

/** The fields under "More details" that can be invalid. */
const DETAIL_FIELD_NAMES = ['guestPhone', 'guestEmail', 'agreedPrice'];

/** react-hook-form scrolls to an invalid text field by focusing it; a picker takes no focus. */
const PICKER_FIELD_NAMES = ['unitId', 'checkOut'];

function includesDetailField(fieldNames) {
  return fieldNames.some((name) => DETAIL_FIELD_NAMES.includes(name));
}

/** Brings invalid fields, and the "More details" section when it expands, into view. */
export function useFormScroll({ rejection }) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const pickerOffsetRef = useRef(0);
  const shouldScrollToDetailsRef = useRef(false);
  const [areDetailsExpanded, setAreDetailsExpanded] = useState(() =>
    includesDetailField(Object.keys(toFormErrors(rejection?.error.fields))),
  );

  function scrollToOffset(y) {
    scrollViewRef.current.scrollTo({ y, animated: !isMotionReduced });
  }

  return {
    scrollViewRef,
    areDetailsExpanded,

    toggleDetails() {
      shouldScrollToDetailsRef.current = !areDetailsExpanded;
      setAreDetailsExpanded(!areDetailsExpanded);
    },

    revealFields(fieldNames) {
      if (includesDetailField(fieldNames)) {
        setAreDetailsExpanded(true);
      } else if (fieldNames.every((name) => PICKER_FIELD_NAMES.includes(name))) {
        Keyboard.dismiss();
        scrollToOffset(pickerOffsetRef.current);
      }
    },

    handlePickersLayout({ nativeEvent: { layout } }) {
      pickerOffsetRef.current = layout.y;
    },

    // The content is tall enough to scroll this far only after the expanded layout.
    handleDetailsLayout({ nativeEvent: { layout } }) {
      if (shouldScrollToDetailsRef.current) {
        shouldScrollToDetailsRef.current = false;
        scrollToOffset(layout.y);
      }
    },
  };
}
