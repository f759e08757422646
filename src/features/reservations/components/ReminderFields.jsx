import { useController } from 'react-hook-form';

import Notice from '../../../components/Notice.jsx';
import NoticeButton from '../../../components/NoticeButton.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import SwitchRow from '../../../components/SwitchRow.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { REMINDER_KINDS } from '../../../domain/reminders.js';
import { useNotificationPermission } from '../hooks/useNotificationPermission.js';

const TITLES_BY_KIND = { checkIn: 'Remind on check-in', checkOut: 'Remind on check-out' };

function ReminderSwitch({ name, title, hour, onEnable }) {
  const { field } = useController({ name });

  function handleChange(isOn) {
    field.onChange(isOn);
    if (isOn) {
      onEnable();
    }
  }

  return (
    <SwitchRow
      title={title}
      subtitle={`At ${hour}:00`}
      value={field.value}
      onChange={handleChange}
    />
  );
}

export default function ReminderFields() {
  const { links } = useServices();
  const { isDenied, requestPermission } = useNotificationPermission();
  return (
    <>
      <RowGroup>
        {REMINDER_KINDS.map(({ kind, flag, hour }) => (
          <ReminderSwitch
            key={kind}
            name={flag}
            title={TITLES_BY_KIND[kind]}
            hour={hour}
            onEnable={requestPermission}
          />
        ))}
      </RowGroup>
      {isDenied && (
        <Notice tone="warning" message="Notifications are off in system settings">
          <NoticeButton label="Open settings" onPress={() => links.openSystemSettings()} />
        </Notice>
      )}
    </>
  );
}
