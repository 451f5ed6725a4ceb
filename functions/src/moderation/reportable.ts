// What an area supplies so that its content can be reported and removed.
import type { Exhibit } from '@domain/moderation/case';
import type { TargetOf, TargetType } from '@domain/moderation/report';
import type { Result } from '@domain/result';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';

export interface Evidence {
  authorId: string;
  exhibit: Exhibit;
}

export interface Reportable<Type extends TargetType> {
  /** Refuses what the reporter cannot see. */
  examine(
    server: Server,
    reporter: Caller,
    target: TargetOf<Type>,
    words?: string,
  ): Promise<Result<Evidence>>;
  /** It may be repeated, and the thing may have gone already. */
  remove(server: Server, target: TargetOf<Type>): Promise<unknown>;
}
