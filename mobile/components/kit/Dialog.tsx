import { NOTE_MAX_LENGTH } from '@shift-staff/core/shared/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { OpenQuestion } from '@/contexts/feedback';
import { errorText } from '@/services/i18n';
import { RADIUS, SPACE, themed } from '@/theme';
import { Button } from './Button';
import { Field } from './Field';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function Dialog({
  question,
  answer,
}: Omit<OpenQuestion, 'id'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const input = 'label' in question ? question : null;
  const initial = input?.initial ?? '';
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function confirm(): Promise<void> {
    const typed = text.trim();
    if (input && typed === '') return setError(t('common.required'));
    setBusy(true);
    try {
      await input?.submit?.(typed);
      answer(typed);
    } catch (failure) {
      setError(errorText(failure));
      setBusy(false);
    }
  }

  return (
    <Overlay
      label={question.title}
      justify="center"
      // Only Cancel throws typed text away, never a stray tap.
      onDismiss={() => text === initial && answer(null)}
    >
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text variant="subtitle" role="heading" aria-level={2}>
            {question.title}
          </Text>
          {question.message && <Text color="body">{question.message}</Text>}
          {input && (
            <Field
              autoFocus
              label={input.label}
              value={text}
              onChangeText={setText}
              error={error}
              multiline={input.multiline ?? true}
              maxLength={input.maxLength ?? NOTE_MAX_LENGTH}
            />
          )}
          <Row align="stretch" style={styles.buttons}>
            {question.cancelLabel !== null && (
              <Button
                grow
                variant="secondary"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(null)}
              />
            )}
            <Button
              grow
              busy={busy}
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => void confirm()}
            />
          </Row>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.card,
  },
  content: { padding: SPACE.gutter, gap: SPACE.md },
  buttons: { marginTop: SPACE.sm },
}));
