// Asks before a screen with unsaved typing is left by going back.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useLocale } from '@/i18n/locale';
import { Dialog } from './ui/Dialog';

// A form that has finished leaves by naming where it goes, and is let through.
const GOING_BACK = ['GO_BACK', 'POP'];

export function DiscardGuard({ hasTyping }: { hasTyping: boolean }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasTyping, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? setLeaving(action) : navigation.dispatch(action),
  );

  return (
    leaving && (
      <Dialog
        title={t('common.discardTitle')}
        help={t('common.discardHelp')}
        confirmLabel={t('common.discard')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
