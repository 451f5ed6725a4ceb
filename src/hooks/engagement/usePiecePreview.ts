// What a shared card shows. It is asked for each time, since the right to see it can end.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';
import type { PiecePreview } from '@/stores/engagementStore';

/** Undefined until the server has answered once. */
export function usePiecePreview({ kind, id }: Piece): Result<PiecePreview> | undefined {
  const { store, refreshPreview } = useMember().engagement;
  useFocusEffect(useCallback(() => refreshPreview({ kind, id }), [refreshPreview, kind, id]));
  return useStore(store, ({ previews }) => previews[paths.piece({ kind, id })]);
}
