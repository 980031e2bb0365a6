import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CARD_SHADOW,
  RADIUS,
  SPACE,
  TARGET,
  themed,
  type ColorName,
} from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({
  title,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <Row spread style={useStyles().sectionTitle}>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {action && (
        <Button variant="link" style={{ marginVertical: -10 }} {...action} />
      )}
    </Row>
  );
}

/** The uppercase label over a group of rows or cards. */
export function GroupLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="label"
      color="muted"
      role="heading"
      aria-level={2}
      style={useStyles().groupLabel}
    >
      {label}
    </Text>
  );
}

interface MenuGroupProps {
  label?: string;
  children: ReactNode;
}

/** A card of `MenuRow`, `SwitchRow` or `Checkbox` rows, with lines between them. */
export function MenuGroup({ label, children }: MenuGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={SPACE.sm}>
      {label && <GroupLabel label={label} />}
      <View style={styles.group}>
        <View style={styles.rows}>
          <RowLines value>{children}</RowLines>
        </View>
      </View>
    </Stack>
  );
}

const RowLines = createContext(false);

/** The frame of a row, which draws a line above itself inside a `MenuGroup`. */
export function useRowStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.row, useContext(RowLines) && styles.lined];
}

export function RowText({
  title,
  detail,
  color,
}: {
  title: string;
  detail?: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Stack grow gap={0}>
      <Text variant="item" color={color}>
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
    </Stack>
  );
}

interface MenuRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function MenuRow({
  title,
  detail,
  icon,
  danger,
  iconColor = danger ? 'red' : 'link',
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = useRowStyle();
  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      <RowText
        title={title}
        detail={detail}
        color={danger ? 'danger' : 'text'}
      />
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touch onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  sectionTitle: { marginTop: SPACE.md },
  groupLabel: {
    marginTop: SPACE.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
    fontWeight: '600',
  },
  group: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.group,
    paddingHorizontal: SPACE.lg,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  // Hides the first row's line, whichever row that turns out to be.
  rows: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  lined: {
    paddingVertical: SPACE.md,
    minHeight: 56,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tile: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
