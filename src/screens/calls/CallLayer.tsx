// Shows the call in hand above the navigator: on the whole screen, or as a tile.
import type { ReactNode } from 'react';
import type { Refusal } from '@domain/result';
import { RefusalNotice } from '@/components/RefusalNotice';
import { Sheet } from '@/components/ui/Sheet';
import { FULL_SCREEN_PALETTE } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { useIsLocked } from '@/hooks/account/useAppLock';
import { useAuthState } from '@/hooks/account/useAuthState';
import { useAnswerFromTray } from '@/hooks/calls/useAnswerFromTray';
import { useCall } from '@/hooks/calls/useCall';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { useLocale } from '@/i18n/locale';
import { CallView } from './CallView';
import { CallTile } from './CallTile';

function RefusalSheet({ refusal }: { refusal: Refusal }): ReactNode {
  const { t } = useLocale();
  const { dismissRefusal } = useCallActions();
  return (
    <Sheet title={t('calls.cannotCall')} layout="form" onClose={dismissRefusal}>
      <RefusalNotice isAlone refusal={refusal} />
    </Sheet>
  );
}

function MembersCall(): ReactNode {
  const { phase, isShrunk, refusal } = useCall('phase', 'isShrunk', 'refusal');
  // A tile would lie under the app lock, with the microphone open. So the full view opens anew above it.
  const isLocked = useIsLocked();
  useAnswerFromTray();
  if (phase.name === 'idle') return refusal && <RefusalSheet refusal={refusal} />;
  return (
    <PaletteContext value={FULL_SCREEN_PALETTE}>
      {isShrunk && !isLocked ? (
        <CallTile call={phase.call} />
      ) : (
        <CallView key={String(isLocked)} call={phase.call} isOverLock={isLocked} />
      )}
    </PaletteContext>
  );
}

export function CallLayer(): ReactNode {
  return useAuthState().authState === 'member' && <MembersCall />;
}
