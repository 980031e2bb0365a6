import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Icon, Row, Text, Touch } from '@/components/kit';
import { useMe } from '@/contexts/AccountContext';
import { useSwitchLocation, useWorkplace } from '@/contexts/WorkplaceContext';
import { SPACE } from '@/theme';

/** The current location's name, which opens the others. `large` is Home's title. */
export function LocationSwitcher({ large }: { large?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { memberships } = useMe();
  const { location, membership } = useWorkplace();
  const switchTo = useSwitchLocation();
  const [open, setOpen] = useState(false);
  const hasOthers = memberships.length > 1;

  const face = (
    <>
      <Row gap={SPACE.xs}>
        <Text variant={large ? 'title' : 'secondary'} numberOfLines={1}>
          {location.name}
        </Text>
        {hasOthers && <Icon name="chevron-down" size={large ? 20 : 16} />}
      </Row>
      {large && (
        <Text variant="secondary" numberOfLines={1}>
          {membership.business_name}
        </Text>
      )}
    </>
  );
  if (!hasOthers) return face;

  return (
    <>
      <Touch
        aria-label={t('setup.switchLocation', { name: location.name })}
        onPress={() => setOpen(true)}
        style={[styles.button, !large && styles.compact]}
      >
        {face}
      </Touch>
      {open && (
        <ChoiceSheet
          title={t('setup.locations')}
          value={location.id}
          options={memberships.map((each) => ({
            value: each.location_id,
            label: each.location.name,
            detail: `${each.business_name} · ${t(`common.roles.${each.role}`)}`,
          }))}
          onChange={switchTo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  // One line of text high, with a full-size target around it.
  compact: { marginVertical: -SPACE.md },
});
