// Publishes a reel or a post. An adult who has never said who may see theirs is asked first.
import { useState, type ComponentProps, type ReactNode } from 'react';
import { DONE, isTransient, type Result } from '@domain/result';
import { useIsUnderAge } from '@/hooks/account/useIsUnderAge';
import { useMe } from '@/hooks/account/useMe';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { OptionSheet } from './OptionSheet';
import { Button } from './ui/Button';

const VISIBILITIES = ['private', 'public'] as const;

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { onPress(): void };

export function PublishButton({ onPress: publish, ...button }: Props): ReactNode {
  const { t } = useLocale();
  const { account } = useMe();
  const mustAsk = !useIsUnderAge() && account?.isPrivate === undefined;
  const isOffline = useIsOffline();
  const setPrivate = useRequest('people.setPrivate');
  const [isAsking, setAsking] = useState(false);

  async function choose(visibility: (typeof VISIBILITIES)[number]): Promise<Result> {
    const isPrivate = visibility === 'private';
    // The account is public until then, so only the other answer must reach the server first.
    const saved = isOffline && !isPrivate ? DONE : await setPrivate({ isPrivate });
    if (!saved.ok && (isPrivate || !isTransient(saved.reason))) return saved;
    publish();
    return DONE;
  }

  return (
    <>
      <Button {...button} onPress={mustAsk ? () => setAsking(true) : publish} />
      {isAsking && (
        <OptionSheet
          title={t('privacy.firstPublishTitle')}
          help={t('privacy.firstPublishHelp')}
          options={VISIBILITIES}
          chosen={null}
          nameOf={(visibility) => t(`privacy.visibilities.${visibility}`)}
          save={choose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
