import { useMutation } from '@tanstack/react-query';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Section from '../../../components/Section.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { showStorageFailure } from '../../../utils/toasts.js';
import { canResendMutation, resendMutation } from '../resendMutation.js';
import RejectionCard from './RejectionCard.jsx';

/** A restore from an old backup can reject thousands of records at once. */
const MAX_CARD_COUNT = 50;

export default function RejectionSection({ rejections }) {
  const recordActions = useRecordActions();
  const { formatCount } = useFormatter();
  const resendableRejections = rejections.filter(canResendMutation);
  const hiddenCount = rejections.length - MAX_CARD_COUNT;

  const bulkResend = useMutation({
    mutationFn: () =>
      Promise.all(
        resendableRejections.map((rejection) => resendMutation(recordActions, rejection)),
      ),
    onError: showStorageFailure,
  });

  return (
    <Section title="Not saved">
      {resendableRejections.length > 1 && (
        <Button
          icon="cloud-upload-outline"
          label={`Send ${formatCount(resendableRejections.length, 'change')} again`}
          isLoading={bulkResend.isPending}
          onPress={() => bulkResend.mutate()}
        />
      )}
      {rejections.slice(0, MAX_CARD_COUNT).map((rejection) => (
        <RejectionCard key={rejection.id} rejection={rejection} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="secondary">
          {formatCount(hiddenCount, 'more change')} will appear as you settle these.
        </AppText>
      )}
    </Section>
  );
}
