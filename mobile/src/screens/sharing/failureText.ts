import { t, type TextKey } from '@/locales';
import type { JoinFailure } from '@/services/sync/joining';
import type { ShareFailure } from '@/services/sync/sharing';

const SHARING: Partial<Record<ShareFailure, TextKey>> = {
  rate_limited: 'share.tooManyTries',
  oldServer: 'share.oldServer',
  too_large: 'share.tooLarge',
  invalid: 'share.turnedDown',
  notSaved: 'trouble.saveFailed',
};

const JOINING: Partial<Record<JoinFailure, TextKey>> = {
  not_found: 'join.notFound',
  rate_limited: 'share.tooManyTries',
  oldServer: 'share.oldServer',
  malformed: 'join.badLength',
  noRoom: 'backup.problem.noRoom',
  ownCode: 'join.ownCode',
};

export const shareFailureText = (failure: ShareFailure | null): string | undefined =>
  failure ? t(SHARING[failure] ?? 'share.offline') : undefined;

export const joinFailureText = (failure: JoinFailure | null): string | undefined =>
  failure ? t(JOINING[failure] ?? 'join.offline') : undefined;
