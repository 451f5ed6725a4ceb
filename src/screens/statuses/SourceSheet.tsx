// Where a status's photo or video comes from.
import type { PropsWithChildren, ReactNode } from 'react';
import { RefusalNotice } from '@/components/RefusalNotice';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePick } from '@/hooks/media/usePick';
import { useLocale } from '@/i18n/locale';
import type { PickedFile } from '@/types/media';

const SOURCES = [
  { source: 'photo-or-video', icon: 'images-outline', label: 'media.gallery' },
  { source: 'camera', icon: 'camera-outline', label: 'statuses.takePhoto' },
  { source: 'video-camera', icon: 'videocam-outline', label: 'statuses.recordVideo' },
] as const;

interface Props extends PropsWithChildren {
  title: string;
  onPicked(picked: PickedFile): void;
  onClose(): void;
}

export function SourceSheet({ title, onPicked, onClose, children }: Props): ReactNode {
  const { t } = useLocale();
  const pick = usePick(([picked]) => onPicked(picked));
  return (
    <Sheet title={title} onClose={onClose}>
      <RefusalNotice refusal={pick.refusal} />
      {children}
      {SOURCES.map(({ source, icon, label }) => (
        <SettingRow key={source} icon={icon} label={t(label)} onPress={() => pick.run(source)} />
      ))}
    </Sheet>
  );
}
