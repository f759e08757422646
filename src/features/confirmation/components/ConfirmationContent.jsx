import { useNavigation } from '@react-navigation/native';

import ConfirmationPreview from './ConfirmationPreview.jsx';
import Button from '../../../components/Button.jsx';
import FieldRow from '../../../components/FieldRow.jsx';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { useLogo } from '../../../hooks/useLogo.js';
import { usePayments, useSettings, useUnitsById } from '../../../hooks/useRecords.js';
import { buildConfirmation } from '../buildConfirmation.js';
import { useShareConfirmation } from '../hooks/useShareConfirmation.js';

function ShareButtons({ sharing, isLogoLoading }) {
  return (
    <>
      {sharing.isError && <Notice message="The confirmation couldn’t be shared. Try again." />}
      <FieldRow>
        <Button
          label="Message"
          aria-label="Share as message"
          icon="chatbubble-outline"
          variant="tinted"
          disabled={sharing.isPending}
          onPress={() => sharing.mutate('message')}
        />
        <Button
          label="PDF"
          aria-label="Share as PDF"
          icon="document-text-outline"
          isLoading={isLogoLoading || (sharing.isPending && sharing.variables === 'pdf')}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate('pdf')}
        />
      </FieldRow>
    </>
  );
}

export default function ConfirmationContent({ reservation }) {
  const navigation = useNavigation();
  const { propertyName } = useSettings();
  const logo = useLogo();
  const confirmation = buildConfirmation({
    reservation,
    unit: useUnitsById().get(reservation.unitId),
    payments: usePayments(reservation.id),
    propertyName,
    today: useToday(),
    formatter: useFormatter(),
  });
  const sharing = useShareConfirmation({
    confirmation,
    logoDataUri: logo.dataUri,
    fileName: `${confirmation.title} ${reservation.checkIn}.pdf`,
  });
  const hasPropertyDetails = propertyName !== '' || logo.status !== 'none';

  return (
    <ScrollContent
      footer={<ShareButtons sharing={sharing} isLogoLoading={logo.status === 'loading'} />}
    >
      {logo.status === 'unavailable' && (
        <Notice
          tone="info"
          message="Your logo isn’t on this device yet, so the PDF leaves it out."
        />
      )}
      <ConfirmationPreview confirmation={confirmation} logoDataUri={logo.dataUri} />
      <RowGroup>
        <Row
          icon="business-outline"
          title={hasPropertyDetails ? 'Change name or logo' : 'Add your property’s name and logo'}
          onPress={() => navigation.navigate('Property')}
        />
      </RowGroup>
    </ScrollContent>
  );
}
