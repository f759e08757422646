import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';

const TOPICS = [
  {
    title: 'What is stored',
    text: 'Your email address, a one-way hash of your password, and what you enter: units, reservations with guests’ names and contact details, payments, settings, your logo and calendar addresses. It is kept on your devices and on the Stayline server, so that your devices stay the same.',
  },
  {
    title: 'What is shared',
    text: 'There are no ads and no tracking. A calendar that you publish shows dates only, never a guest. Exports, screenshots and confirmations go only where you send them.',
  },
  {
    title: 'Email',
    text: 'You get email only to reset your password and when a connected calendar brings in a double booking.',
  },
  {
    title: 'Crash reports',
    text: 'If the app fails, a technical report may go to Sentry so that the fault can be fixed. It holds no guest details, email address or sign-in data.',
  },
  {
    title: 'Deleting',
    text: 'A deleted reservation can be restored for 30 days; then the guest’s details are erased. Signing out removes your data from this phone. “Delete account and data” in Settings erases it from the server too.',
  },
];

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollContent tabIndex={0}>
        {TOPICS.map(({ title, text }) => (
          <Section key={title} title={title}>
            <Card>
              <AppText>{text}</AppText>
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
