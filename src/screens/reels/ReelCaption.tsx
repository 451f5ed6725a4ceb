// The first lines of a reel's caption. A tap opens all of it.
import { useState, type ReactNode } from 'react';
import { TaggedText } from '@/components/engagement/TaggedText';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/locale';

export function ReelCaption({ caption }: { caption: string }): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  if (caption === '') return null;
  return (
    <>
      <TaggedText
        kind="reel"
        text={caption}
        numberOfLines={2}
        suppressHighlighting
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('reels.caption')} layout="form" onClose={() => setOpen(false)}>
          <TaggedText selectable kind="reel" text={caption} />
        </Sheet>
      )}
    </>
  );
}
