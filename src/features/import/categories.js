/** How the review shows each category of `reviewRows`. `tone` is a key of `theme.tones`. */
export const CATEGORIES = {
  new: {
    label: 'New',
    tone: 'accent',
    explanation: 'These rows will be added to your reservations.',
    emptyMessage: 'No row is new.',
  },
  duplicate: {
    label: 'Duplicate',
    tone: 'info',
    explanation: 'You already have these, so they aren’t added again.',
    emptyMessage: 'No row is a duplicate.',
  },
  overlapping: {
    label: 'Overlapping',
    tone: 'warning',
    explanation: 'These nights are taken. Choose another unit to add a row.',
    emptyMessage: 'No row overlaps another reservation.',
  },
  unreadable: {
    label: 'Unreadable',
    tone: 'danger',
    explanation: 'Correct these in the file and import it again. Nothing is added twice.',
    emptyMessage: 'Every row could be read.',
  },
  skipped: {
    label: 'Left out',
    tone: 'neutral',
    explanation: 'These rows don’t become reservations.',
    emptyMessage: 'No row is left out.',
  },
};
