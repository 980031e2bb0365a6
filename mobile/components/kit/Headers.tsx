import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLUMN, SPACE, TARGET, themed } from '@/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A line of text, or a control such as the location switcher. */
  subtitle?: ReactNode;
  action?: ReactNode;
}

/** The strip under the status bar that every header is drawn in. */
export function HeaderFrame({
  bar,
  children,
}: {
  bar?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[{ paddingTop }, bar && styles.bar]}>
      <View style={COLUMN}>{children}</View>
    </View>
  );
}

function Titles({
  title,
  subtitle,
  action,
  variant,
}: HeaderProps & { variant: 'display' | 'title' }): ReactElement {
  return (
    <Row>
      <Stack grow gap={0}>
        <Text variant={variant} role="heading" aria-level={1}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text color="muted">{subtitle}</Text>
        ) : (
          subtitle
        )}
      </Stack>
      {action}
    </Row>
  );
}

/** A large title on the page, as on More. */
export function LargeHeader(props: HeaderProps): ReactElement {
  return (
    <HeaderFrame>
      <View style={useStyles().large}>
        <Titles variant="display" {...props} />
      </View>
    </HeaderFrame>
  );
}

/** The bar over a tab's list; its children are chips or a search box. */
export function ListHeader({
  children,
  ...props
}: HeaderProps & { children?: ReactNode }): ReactElement {
  return (
    <HeaderFrame bar>
      <Stack style={useStyles().list}>
        <Titles variant="title" {...props} />
        {children}
      </Stack>
    </HeaderFrame>
  );
}

/** A sub-page's bar, with a back arrow. */
export function PageHeader({
  title,
  action,
  children,
}: Omit<HeaderProps, 'subtitle'> & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <HeaderFrame bar>
      <Row gap={SPACE.xs} style={styles.page}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="subtitle"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          center
          style={styles.pageTitle}
        >
          {title}
        </Text>
        <Row gap={0} style={styles.pageAction}>
          {action}
        </Row>
      </Row>
      {children && <Stack style={styles.under}>{children}</Stack>}
    </HeaderFrame>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  large: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gutter },
  list: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.lg },
  page: { padding: SPACE.sm },
  pageTitle: { flex: 1 },
  pageAction: { minWidth: TARGET },
  under: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
}));
