import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { TYPE, useIsDark, usePalette } from '@/theme';
import { useBoxStyle } from './Field';
import { Text } from './Text';
import type { WallClockInputProps } from './WallClockInput';

// Browsers report each year on the way to a typed one (0002, 0020, 0202), and six-digit years.
const isWhole = (value: string): boolean => /^(2[01]\d\d-|\d\d:)/.test(value);

export function WallClockInput({
  mode,
  label,
  invalid,
  value,
  onChange,
  min,
  max,
}: WallClockInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [unfinished, setUnfinished] = useState('');
  const format = useFormat();
  const { text } = usePalette();
  // A browser writes 01/11 and 4:07 PM in its own order and language, so the app's words cover them.
  const isCovered = value !== '' && !focused;
  return (
    <View style={useBoxStyle(invalid, focused)}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value || unfinished}
        min={min}
        max={max}
        onChange={({ target }) => {
          const whole = isWhole(target.value);
          setUnfinished(whole ? '' : target.value);
          onChange(whole ? target.value : '');
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 48,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: `${TYPE.body.fontSize}px system-ui, sans-serif`,
          color: isCovered ? 'transparent' : text,
          colorScheme: useIsDark() ? 'dark' : 'light',
        }}
      />
      {isCovered && (
        <Text aria-hidden numberOfLines={1} style={styles.cover}>
          {mode === 'date' ? format.date(value) : value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', pointerEvents: 'none' },
});
