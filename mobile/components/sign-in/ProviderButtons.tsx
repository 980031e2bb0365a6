import type { ProviderOption } from '@shift-staff/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNote, Note, Spinner, Stack } from '@/components/kit';
import { useProviderSignIn } from '@/hooks/useSignIn';
import { hasCode } from '@/services/apiError';
import { appleButton, isOffered } from '@/services/identity';
import { RADIUS, useIsDark } from '@/theme';

interface ButtonProps {
  option: ProviderOption;
  onPress: () => void;
}

function ProviderButton({ option, onPress }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const dark = useIsDark();
  if (option.provider !== 'apple' || !appleButton)
    return (
      <Button
        label={t('account.continueWith', { name: option.name })}
        onPress={onPress}
      />
    );

  const {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle: Style,
    AppleAuthenticationButtonType: Type,
  } = appleButton;
  return (
    <AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={Type.CONTINUE}
      buttonStyle={dark ? Style.WHITE : Style.BLACK}
      cornerRadius={RADIUS.card}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}

export function ProviderButtons({
  providers,
}: {
  providers: ProviderOption[];
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useProviderSignIn();
  const offered = providers.filter(isOffered);
  if (offered.length === 0)
    return <Note tone="warning" message={t('account.noProvider')} />;
  return (
    <Stack>
      {!hasCode(error, 'cancelled') && <ErrorNote error={error} />}
      {offered.map((option) => (
        <ProviderButton
          key={option.provider}
          option={option}
          onPress={() => isPending || mutate(option)}
        />
      ))}
      <Note message={t('account.firstTime')} />
      {isPending && <Spinner />}
    </Stack>
  );
}
