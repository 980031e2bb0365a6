import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/kit';
import { InviteSheet } from './InviteSheet';

export function InviteButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        filled
        icon="user-plus"
        label={t('setup.invite')}
        onPress={() => setOpen(true)}
      />
      {open && <InviteSheet onClose={() => setOpen(false)} />}
    </>
  );
}
