// The voice and video buttons in the header of a one-to-one chat.
import type { ReactNode } from 'react';
import { callKindSchema } from '@domain/calls/call';
import { IconButton } from '@/components/ui/IconButton';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { CALL_ICONS } from '@/i18n/describeCall';
import { useLocale } from '@/i18n/locale';

export function DialButtons({ peerId }: { peerId: string }): ReactNode {
  const { t } = useLocale();
  const { dial } = useCallActions();
  return callKindSchema.options.map((media) => (
    <IconButton
      key={media}
      icon={`${CALL_ICONS[media]}-outline`}
      size={22}
      label={t(`calls.${media}.name`)}
      onPress={() => dial(peerId, media)}
    />
  ));
}
