import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themed, TONES, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: PillProps): ReactElement {
  const styles = useStyles();
  const { ink, wash } = TONES[tone];
  return (
    <Row
      gap={SPACE.xs}
      style={[styles.pill, { backgroundColor: usePalette()[wash] }]}
    >
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

/** A small icon and a caption, as under a task's title. */
export function Fact({
  icon,
  label,
}: {
  icon: IconName;
  label: string;
}): ReactElement {
  return (
    <Row gap={SPACE.xs} style={useStyles().fact}>
      <Icon name={icon} size={14} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

function initialsOf(name: string): string {
  const words = name.split(/\s+/).filter(Boolean);
  return [words[0], words.slice(1).at(-1)]
    .map((word) => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = 48,
}: {
  name: string;
  size?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={[useStyles().avatar, { width: size, height: size }]}
    >
      <Text
        variant={size < 40 ? 'badge' : 'strong'}
        color="onFill"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

/** Three go across a `Row`. */
export function FigureTile({
  value,
  caption,
  unbroken,
}: {
  value: string | number;
  caption: string;
  /** As wide as its figure needs, in a row that wraps. */
  unbroken?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      style={[styles.tile, unbroken ? styles.unbroken : styles.equal]}
    >
      <Text variant={String(value).length > 6 ? 'section' : 'title'} center>
        {value}
      </Text>
      <Text variant="caption" color="body" center numberOfLines={2}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    borderRadius: RADIUS.round,
    paddingHorizontal: 10,
    paddingVertical: 5,
    maxWidth: '100%',
  },
  fact: { maxWidth: '100%' },
  avatar: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  equal: { flex: 1 },
  unbroken: { flexGrow: 1, minWidth: '24%' },
  tile: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    backgroundColor: colors.inset,
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.sm,
  },
}));
