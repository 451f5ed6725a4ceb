// Takes a mobile number or an e-mail address, and sends it a code.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addressSchema, type AddressKind } from '@domain/account/address';
import { IRAQ_CALLING_CODE, withoutCallingCode } from '@domain/people/phone';
import { succeed, type Result } from '@domain/result';
import { validate } from '@domain/validation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { INK } from '@/config/palette';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/useAction';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { SentCode } from '@/types/routes';

interface Props extends PropsWithChildren {
  kind: AddressKind;
  title: string;
  onSent(sent: SentCode): void;
}

function CallingCode(): ReactNode {
  return (
    <>
      <Text variant="title">{leftToRight(IRAQ_CALLING_CODE)}</Text>
      <View style={styles.divider} />
    </>
  );
}

export function AddressCard({ kind, title, onSent, children }: Props): ReactNode {
  const { t } = useLocale();
  const { requestCode } = useSignIn();
  const [typed, setTyped] = useState({ phone: '', email: '' });
  const isPhone = kind === 'phone';

  async function sendCode(): Promise<Result<SentCode>> {
    const address = validate(addressSchema, { kind, value: typed[kind] });
    if (!address.ok) return address;
    const sent = await requestCode(address.value);
    return sent.ok ? succeed({ address: address.value, ...sent.value }) : sent;
  }
  const send = useAction(sendCode, { success: onSent });

  function onChangeText(text: string): void {
    setTyped({ ...typed, [kind]: isPhone ? withoutCallingCode(text) : text });
    send.reset();
  }

  return (
    <Card title={title} help={t(`account.${kind}.help`)}>
      <Field
        key={kind}
        label={t(`account.${kind}.label`)}
        value={typed[kind]}
        onChangeText={onChangeText}
        onSubmitEditing={() => send.run()}
        error={send.error}
        isLatin
        before={isPhone && <CallingCode />}
        placeholder={isPhone ? '7XX XXX XXXX' : 'name@example.com'}
        inputMode={isPhone ? 'tel' : 'email'}
        autoComplete={isPhone ? 'tel' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={send.buttonLabel(t('account.sendCode'))}
        isBusy={send.isBusy}
        onPress={send.run}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: 24, backgroundColor: INK.accent },
});
