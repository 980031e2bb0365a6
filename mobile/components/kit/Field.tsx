import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACE, themed, TYPE, usePalette } from '@/theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

export interface FieldFrameProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap={6} grow={grow}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </Stack>
  );
}

export function useBoxStyle(
  invalid: boolean,
  focused = false,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, focused && styles.focused, invalid && styles.invalid];
}

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The height of an empty multiline field. */
  lines?: number;
  ref?: Ref<TextInput>;
}

const GROWTH_LINES = 5;
const heightOf = (lines: number): number =>
  lines * TYPE.body.lineHeight + 2 * SPACE.md;

/** A box to type in, without a visible label. */
export function Input({
  label,
  invalid = false,
  leading,
  trailing,
  lines = 3,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const tall = {
    minHeight: heightOf(lines),
    maxHeight: heightOf(lines + GROWTH_LINES),
    // On a phone the field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  };
  return (
    <View style={useBoxStyle(invalid, focused)}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={usePalette().muted}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        style={[styles.input, input.multiline && tall]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </View>
  );
}

export function Field({
  error,
  hint,
  grow,
  ...input
}: FieldFrameProps & Omit<InputProps, 'invalid'>): ReactElement {
  return (
    <FieldFrame label={input.label} error={error} hint={hint} grow={grow}>
      <Input invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({
  label,
  value,
  onChange,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            color="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Touch
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={useBoxStyle(invalid)}
    >
      <Text color={text ? 'text' : 'muted'} style={useStyles().picked}>
        {shown}
      </Text>
      <Icon name={icon} />
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    paddingHorizontal: 0,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  picked: { flex: 1, paddingVertical: SPACE.md },
}));
