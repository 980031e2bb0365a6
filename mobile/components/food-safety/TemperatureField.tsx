import { withPlainMinus } from '@shift-staff/core/shared/decimal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Text } from '@/components/kit';
import { RADIUS, SPACE, TARGET, themed } from '@/theme';

interface Props {
  label: string;
  value: string;
  onChange: (typed: string) => void;
  error?: string | null;
  hint?: string;
}

export function withOtherSign(typed: string): string {
  const plain = withPlainMinus(typed).trim();
  return plain.startsWith('-')
    ? plain.slice(1)
    : `−${plain.replace(/^\+/, '')}`;
}

/** A phone's decimal keypad may have no minus, so the field has its own. */
export function TemperatureField({ onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      {...field}
      onChangeText={onChange}
      inputMode="decimal"
      autoCorrect={false}
      maxLength={12}
      leading={
        <Button
          variant="secondary"
          label="±"
          accessibilityLabel={t('foodSafety.changeSign', {
            field: field.label,
          })}
          onPress={() => onChange(withOtherSign(field.value))}
          style={useStyles().sign}
        />
      }
      trailing={<Text color="muted">°C</Text>}
    />
  );
}

const useStyles = themed(() => ({
  sign: {
    minHeight: TARGET,
    width: TARGET,
    paddingHorizontal: 0,
    marginLeft: -SPACE.sm,
    borderRadius: RADIUS.small,
  },
}));
