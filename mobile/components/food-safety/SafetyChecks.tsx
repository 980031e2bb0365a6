import {
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
} from '@shift-staff/core/shared/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  ErrorNote,
  Field,
  List,
  Row,
  Sheet,
  Stack,
  Text,
} from '@/components/kit';
import { RefusalNote } from '@/components/outbox/RefusalNote';
import { StatusPill } from '@/components/outbox/StatusPill';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { useSafetyChecks, type ShownCheck } from '@/hooks/useFoodSafety';
import { useEnqueue } from '@/hooks/useOutbox';
import { useWrite } from '@/hooks/useWrite';
import { newId } from '@/services/ids';
import { SPACE } from '@/theme';
import { EntryFacts } from './EntryFacts';

const SUGGESTIONS_MAX = 5;
const USUAL_CHECKS = ['delivery', 'dates', 'handWash'] as const;

function CheckSheet({
  recent,
  onClose,
}: {
  recent: string[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkplace();
  const [id] = useState(newId);
  const [name, setName] = useState('');
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const saving = useWrite({ send: useEnqueue(), inlineError: true });
  const usual = USUAL_CHECKS.map((check) =>
    t(`foodSafety.usualChecks.${check}`),
  );
  const [suggestions] = useState(
    [...new Set([...recent, ...usual])].slice(0, SUGGESTIONS_MAX),
  );
  const title = name.trim();

  function save(): void {
    setTried(true);
    if (title === '') return;
    saving.mutate(
      {
        id,
        kind: 'safety_check',
        location_id: location.id,
        title,
        note: note.trim() || null,
      },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet
      title={t('foodSafety.logCheck')}
      onClose={onClose}
      hasChanges={name + note !== ''}
      foot={
        <>
          <ErrorNote error={saving.error} />
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            onPress={save}
          />
        </>
      }
    >
      <Field
        label={t('foodSafety.whatChecked')}
        value={name}
        onChangeText={setName}
        maxLength={NAME_MAX_LENGTH}
        error={tried && title === '' ? t('common.required') : null}
      />
      <Chips
        label={t('foodSafety.suggestions')}
        value={title}
        onChange={setName}
        options={suggestions.map((value) => ({ value, label: value }))}
      />
      <Field
        multiline
        lines={2}
        label={t('foodSafety.optionalNote')}
        value={note}
        onChangeText={setNote}
        maxLength={NOTE_MAX_LENGTH}
      />
    </Sheet>
  );
}

function CheckCard({ check }: { check: ShownCheck }): ReactElement {
  const { queued } = check;
  return (
    <Card testID="safety-check">
      <Stack gap={SPACE.xs}>
        <Row>
          <Stack grow>
            <Text variant="strong">{check.name}</Text>
          </Stack>
          <StatusPill status={queued?.status} />
        </Row>
        {check.note && <Text color="body">{check.note}</Text>}
        <EntryFacts
          by={check.done_by_name}
          at={check.done_at}
          receivedAt={check.received_at}
        />
        {queued && <RefusalNote items={[queued]} />}
      </Stack>
    </Card>
  );
}

export function SafetyChecks(): ReactElement {
  const { t } = useTranslation();
  const query = useSafetyChecks();
  const [logging, setLogging] = useState(false);
  return (
    <>
      <List
        query={query}
        items={query.items}
        renderItem={(check) => <CheckCard check={check} />}
        header={
          <Button
            icon="check-circle"
            label={t('foodSafety.logCheck')}
            onPress={() => setLogging(true)}
          />
        }
        empty={{
          icon: 'shield',
          title: t('foodSafety.noChecks'),
          message: t('foodSafety.noChecksDetail'),
        }}
      />
      {logging && (
        <CheckSheet
          recent={query.items.map(({ name }) => name)}
          onClose={() => setLogging(false)}
        />
      )}
    </>
  );
}
