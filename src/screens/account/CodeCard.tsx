// Takes the code that was sent, and then the PIN if the account asks for it.
import { useState, type ReactNode } from 'react';
import type { ActionInput } from '@domain/api';
import type { Result } from '@domain/result';
import { MyPinReset } from '@/components/account/MyPinReset';
import { PinResetSteps } from '@/components/account/PinResetSteps';
import { SecretEntry } from '@/components/account/SecretEntry';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Text } from '@/components/ui/Text';
import { useAuthState } from '@/hooks/account/useAuthState';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/useAction';
import { useCountdownMs } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import type { SentCode } from '@/types/routes';

interface Props {
  sent: SentCode;
  onProof(proof: ActionInput<'account.addAddress'>): Promise<Result>;
  onDone?(): void;
}

export function CodeCard({ sent, onProof, onDone }: Props): ReactNode {
  const { address } = sent;
  const { t, format } = useLocale();
  const { requestCode } = useSignIn();
  const [{ resendAt, isForMembersOnly }, setLatest] = useState(sent);
  const [rightCode, setRightCode] = useState<string | null>(null);
  const [isPinForgotten, setPinForgotten] = useState(false);
  const isSignedIn = useAuthState().authState === 'member';
  const [isCodeStale, setCodeStale] = useState(false);
  const waitMs = useCountdownMs(resendAt);
  const resend = useAction(() => requestCode(address), {
    success(again) {
      setLatest({ address, ...again });
      setRightCode(null);
      setCodeStale(false);
    },
  });

  async function submitCode(code: string): Promise<Result> {
    setCodeStale(false);
    const proven = await onProof({ address, code });
    if (!proven.ok && proven.reason === 'pin-required') setRightCode(code);
    return proven;
  }

  async function submitPin(code: string, pin: string): Promise<Result> {
    const proven = await onProof({ address, code, pin });
    if (!proven.ok && proven.reason.startsWith('code-')) {
      setRightCode(null);
      setCodeStale(true);
    }
    return proven;
  }

  const resending = (
    <>
      <ErrorLine>{resend.error}</ErrorLine>
      {waitMs > 0 ? (
        <Text variant="subtitle" tone="secondary" align="center">
          {t('account.resendIn', { time: format.minutesAndSeconds(waitMs) })}
        </Text>
      ) : (
        <Button
          look="link"
          label={t('account.resend')}
          isBusy={resend.isBusy}
          onPress={resend.run}
        />
      )}
    </>
  );

  if (isPinForgotten) {
    const onLeave = (): void => setPinForgotten(false);
    return (
      <Card title={t('pinReset.title')}>
        {/* A member's new address is not yet theirs, so it cannot begin a reset. */}
        {isSignedIn ? (
          <MyPinReset onLeave={onLeave} />
        ) : (
          <PinResetSteps addresses={[address]} onCodeProven={setRightCode} onLeave={onLeave} />
        )}
      </Card>
    );
  }
  return rightCode === null ? (
    <Card
      key={resendAt}
      title={t('account.codeTitle')}
      help={t(isForMembersOnly ? 'account.codeForMembersOnly' : 'account.codeHelp', {
        address: format.address(address),
      })}
    >
      {isCodeStale && <ErrorLine>{t('account.codeStale')}</ErrorLine>}
      <SecretEntry
        kind="code"
        label={t('account.code')}
        submitLabel={t('account.verify')}
        onSubmit={submitCode}
        onDone={onDone}
      />
      {resending}
    </Card>
  ) : (
    <Card key="pin" title={t('account.pinTitle')} help={t('account.pinAfterCodeHelp')}>
      <SecretEntry
        kind="pin"
        label={t('account.pin')}
        submitLabel={t('account.verify')}
        onSubmit={(pin) => submitPin(rightCode, pin)}
        onDone={onDone}
      />
      <Button look="link" label={t('pinReset.forgot')} onPress={() => setPinForgotten(true)} />
      {resending}
    </Card>
  );
}
