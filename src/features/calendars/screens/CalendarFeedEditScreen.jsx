import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Chip from '../../../components/Chip.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import TextField from '../../../components/TextField.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { BOOKING_SOURCE_LABELS } from '../../../domain/reservations.js';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useFormExit } from '../../../hooks/useFormExit.js';
import { saveFeed } from '../../../services/api/calendarApi.js';
import { spacing } from '../../../styles/theme.js';
import StepList from '../components/StepList.jsx';
import { feedSchema } from '../feedForm.js';
import { useReloadCalendars } from '../hooks/useUnitCalendars.js';
import { PLATFORMS } from '../platforms.js';

/** Takes `{ unitId }` for a new feed, and also `{ feedId, bookingSource }` to replace a URL. */
export default function CalendarFeedEditScreen({ route: { params } }) {
  const { clipboard, createId } = useServices();
  const apiClient = useApiClient();
  const reloadCalendars = useReloadCalendars();
  // One id for all attempts, so that a retry after a lost response creates no second feed.
  const [feedId] = useState(() => params.feedId ?? createId());
  const [selectedSource, setSelectedSource] = useState(params.bookingSource ?? 'airbnb');

  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: { url: '' },
    resolver: zodResolver(feedSchema),
  });
  const { commitAndClose, discardDialogProps } = useFormExit(formState.isDirty);

  const submitForm = handleSubmit(({ url }) =>
    saveFeed(apiClient, { feedId, unitId: params.unitId, url }).then(
      () => commitAndClose(reloadCalendars),
      (error) =>
        setError('url', { message: error.fields?.url ?? error.message }, { shouldFocus: true }),
    ),
  );

  async function pasteUrl() {
    setValue('url', await clipboard.readText(), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen title={params.feedId ? 'Change address' : 'Connect a calendar'} hasCloseButton>
      <ScrollContent
        footer={<Button label="Connect" isLoading={formState.isSubmitting} onPress={submitForm} />}
      >
        <TextField
          control={control}
          name="url"
          label="Calendar address"
          placeholder="https://…"
          hint="Stayline keeps it private and only reads from it."
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon="clipboard-outline"
              label="Paste"
              color="accent"
              size={20}
              onPress={pasteUrl}
            />
          }
        />
        <Section title="Where to find the address">
          <View role="radiogroup" aria-label="Platform" style={styles.chips}>
            {Object.keys(PLATFORMS).map((bookingSource) => (
              <Chip
                key={bookingSource}
                label={BOOKING_SOURCE_LABELS[bookingSource]}
                isSelected={bookingSource === selectedSource}
                onPress={() => setSelectedSource(bookingSource)}
              />
            ))}
          </View>
          <StepList steps={PLATFORMS[selectedSource].exportSteps} />
        </Section>
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});
