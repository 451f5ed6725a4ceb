// The name, description and photo of a group or a channel, new or not.
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { parseDescription, parseTitle, typeOfGroup, type Group } from '@domain/groups/group';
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

type Fields = Pick<Group, 'title' | 'description' | 'photoKey'>;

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
  const [description, setDescription] = useState(initial.description);
  const photo = usePhotoChoice(initial.photoKey);
  const [isSaved, setSaved] = useState(false);
  const save = useAction(
    async () => {
      const refusal = [parseTitle(title), parseDescription(description)].find(({ ok }) => !ok);
      return refusal ?? photo.withKey((photoKey) => on.save({ title, description, photoKey }));
    },
    { success: () => setSaved(true) },
  );
  const isAboutTitle = save.refusal?.reason.startsWith('title-');
  const isAboutDescription = save.refusal?.reason === 'description-too-long';
  const isChanged =
    title !== initial.title || description !== initial.description || photo.isChanged;

  // Leaves one render later, once the navigator knows that nothing is unsaved.
  const leave = useEffectEvent(on.onSaved);
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  return (
    <Scroller layout="form">
      <DiscardGuard hasTyping={isChanged && !isSaved} />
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
        <Field
          multiline
          label={t('groups.description')}
          value={description}
          onChangeText={(typed) => {
            setDescription(typed);
            save.reset();
          }}
          error={isAboutDescription ? save.error : null}
        />
      </Card>
      {children}
      <ErrorLine>{isAboutTitle || isAboutDescription ? null : save.error}</ErrorLine>
      <Button label={save.buttonLabel(buttonLabel)} isBusy={save.isBusy} onPress={save.run} />
    </Scroller>
  );
}
