import PublishedAddress from './PublishedAddress.jsx';
import StepList from './StepList.jsx';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Notice from '../../../components/Notice.jsx';
import Sheet from '../../../components/Sheet.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { publishCalendar, revokeCalendar } from '../../../services/api/calendarApi.js';
import { useCalendarMutation } from '../hooks/useCalendarMutation.js';
import { PLATFORMS } from '../platforms.js';

/** `url` is undefined until the unit's calendar is published for `destination`. */
export default function PublishSheet({ unitId, destination, url, onClose }) {
  const { name, importSteps } = PLATFORMS[destination];
  const recipient = destination === 'other' ? 'another calendar' : name;
  const mutation = useCalendarMutation(url ? revokeCalendar : publishCalendar);
  const revokeDialog = useDisclosure();

  const togglePublication = () => mutation.mutate({ unitId, destination });

  return (
    <Sheet isVisible title={`Share with ${recipient}`} onClose={onClose}>
      {url ? (
        <>
          <PublishedAddress url={url} />
          <StepList steps={importSteps} />
          <Notice
            tone="info"
            message="Platforms can take hours to notice a change. For a last-minute booking, close the dates there too."
          />
        </>
      ) : (
        <AppText color="secondary">
          Give {recipient} a private address, and it closes the nights that are taken here. It sees
          only dates, never names or prices.
        </AppText>
      )}
      <Notice message={mutation.error?.message} />
      <Button
        label={url ? 'Stop sharing' : 'Create address'}
        variant={url ? 'dangerText' : 'primary'}
        isLoading={mutation.isPending}
        onPress={url ? revokeDialog.open : togglePublication}
      />
      <ConfirmDialog
        isVisible={revokeDialog.isVisible}
        title="Stop sharing?"
        message="This address stops working for good, and your bookings no longer close dates there. You can create a new one."
        confirmLabel="Stop"
        onConfirm={togglePublication}
        onClose={revokeDialog.close}
      />
    </Sheet>
  );
}
