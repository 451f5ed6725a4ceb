// Tells a suspended member why, until when, and what they cannot do.
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useSuspension } from '@/hooks/account/useSuspension';
import { describeSuspension } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { CloseOverlaysContext } from '../ui/overlayContext';
import { Pill } from '../ui/Pill';

export function SuspensionNotice({ isInset }: { isInset?: boolean }): ReactNode {
  const navigation = useNavigation();
  const closeOverlays = use(CloseOverlaysContext);
  const locale = useLocale();
  const suspension = useSuspension();
  if (!suspension) return null;
  const text = `${describeSuspension(suspension, locale)} ${locale.t('cases.limits')}`;
  return (
    <Notice isInset={isInset} icon="hand-left-outline" tone="danger" text={text}>
      <Pill
        label={locale.t('sanctions.review')}
        onPress={() => {
          closeOverlays();
          navigation.navigate('Sanctions');
        }}
      />
    </Notice>
  );
}
