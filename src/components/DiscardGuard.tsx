// Asks before a screen with unsaved typing is left by going back.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useLocale } from '@/i18n/locale';
import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';

// A form that has finished leaves by naming where it goes, and is let through.
const GOING_BACK = ['GO_BACK', 'POP'];

interface Props {
  hasTyping: boolean;
  /** Goes back, with no question. */
  isSaved?: boolean;
  title?: string;
  /** For a screen that saves a draft, which can then also be left as it is. */
  onDiscard?(): void;
}

export function DiscardGuard({ hasTyping, isSaved, title, onDiscard }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasTyping && !isSaved, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? setLeaving(action) : navigation.dispatch(action),
  );
  // One render later, once the navigator knows that nothing is unsaved.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    leaving && (
      <Dialog
        title={title ?? t('common.discardTitle')}
        help={t(onDiscard ? 'publishing.draftHelp' : 'common.discardHelp')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      >
        {onDiscard && (
          <Button
            look="secondary"
            label={t('publishing.keepDraft')}
            onPress={() => navigation.dispatch(leaving)}
          />
        )}
      </Dialog>
    )
  );
}
