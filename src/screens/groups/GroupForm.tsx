// The name and photo of a group or a channel, new or not.
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { parseTitle, typeOfGroup, type Group } from '@domain/groups/group';
import type { Result } from '@domain/result';
import { DiscardGuard } from '@/components/DiscardGuard';
import { PhotoField } from '@/components/media/PhotoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Field } from '@/components/ui/Field';
import { Scroller } from '@/components/ui/Scroller';
import { usePhotoChoice } from '@/hooks/media/usePhotoChoice';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';

type Fields = Pick<Group, 'title' | 'photoKey'>;

interface Props extends PropsWithChildren {
  groupId: string;
  initial: Fields;
  buttonLabel: string;
  save(fields: Fields): Promise<Result<unknown>>;
  onSaved(): void;
}

export function GroupForm({ groupId, initial, buttonLabel, children, ...on }: Props): ReactNode {
  const { t } = useLocale();
  const type = typeOfGroup(groupId);
  const [title, setTitle] = useState(initial.title);
  const photo = usePhotoChoice(initial.photoKey);
  const [isSaved, setSaved] = useState(false);
  const save = useAction(
    async () => {
      const parsed = parseTitle(title);
      return parsed.ok
        ? photo.withKey((photoKey) => on.save({ title: parsed.value, photoKey }))
        : parsed;
    },
    { success: () => setSaved(true) },
  );
  const isAboutTitle = save.refusal?.reason.startsWith('title-');

  // Leaves one render later, once the PIN record knows that nothing is unsaved.
  const leave = useEffectEvent(on.onSaved);
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  return (
    <Scroller layout="form">
      <DiscardGuard hasTyping={(title !== initial.title || photo.isChanged) && !isSaved} />
      <Card>
        <PhotoField
          photo={photo}
          id={groupId}
          name={title}
          icon={type === 'channel' ? 'megaphone' : 'people'}
        />
        <Field
          label={t(`groups.${type}.name`)}
          hint={t(`groups.${type}.help`)}
          value={title}
          onChangeText={(typed) => {
            setTitle(typed);
            save.reset();
          }}
          error={isAboutTitle ? save.error : null}
        />
      </Card>
      {children}
      <ErrorLine>{isAboutTitle ? null : save.error}</ErrorLine>
      <Button label={save.buttonLabel(buttonLabel)} isBusy={save.isBusy} onPress={save.run} />
    </Scroller>
  );
}
