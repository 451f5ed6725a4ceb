// An item of activity in words, and where it leads: the same in its row and its notification.
import type { Profile } from '@domain/account/profile';
import { isNameOnly, type Activity } from '@domain/activity/activity';
import type { EntryType } from '@domain/wallet/ledger';
import type { IconName } from '@/types/icon';
import type { Route } from '@/types/notifications';
import { routeOfPiece } from '@/utils/routeOfPiece';
import { isolate } from './bidi';
import { describeReason } from './describeCase';
import { nameAndHandle } from './describePerson';
import type { Locale } from './locale';

interface Description {
  icon: IconName;
  route: Route;
  describe(locale: Locale): { title: string; body: string };
}

const MONEY_ICONS = {
  eidiyaOut: 'moon',
  giftIn: 'gift',
  returnIn: 'arrow-undo',
  reversalIn: 'arrow-undo',
  reversalOut: 'arrow-undo',
  topup: 'add',
  transferIn: 'wallet',
  withdrawal: 'cash',
} as const;

function isWorded(type: EntryType): type is keyof typeof MONEY_ICONS {
  return type in MONEY_ICONS;
}

function describeMoney(
  { entry, piece }: Extract<Activity, { kind: 'money' }>,
  name: string,
): Description {
  const type = isWorded(entry.type) ? entry.type : 'transferIn';
  return {
    icon: MONEY_ICONS[type],
    route: { name: 'Receipt', params: { entry } },
    describe: ({ t, format }) => ({
      title: t(piece ? `engagement.gifted.${piece.kind}` : `activity.${type}.title`),
      body: t(`activity.${type}.body`, {
        name: entry.counterpartyId ? name : t('common.appName'),
        amount: format.dinars(Math.abs(entry.amountIqd)),
      }),
    }),
  };
}

export function describeActivity(activity: Activity, actor: Profile | undefined): Description {
  const name = nameAndHandle(actor && isNameOnly(activity) ? { ...actor, username: '' } : actor);

  switch (activity.kind) {
    case 'money':
      return describeMoney(activity, name);
    case 'limitReached':
    case 'limitsRaised':
      return {
        icon: 'speedometer',
        route: { name: 'Limits', params: undefined },
        describe: ({ t }) => ({
          title: t(`limits.${activity.kind}.title`),
          body: t(`limits.${activity.kind}.body`, { name }),
        }),
      };
    case 'reversalAsked':
    case 'reversalDeclined':
    case 'returnAsked':
    case 'returnDeclined':
    case 'eidiyaExpired':
    case 'withdrawalExpired':
      return {
        ...('refId' in activity
          ? { icon: 'arrow-undo', route: { name: 'Receipt', params: { refId: activity.refId } } }
          : { icon: 'lock-open', route: { name: 'Home', params: { screen: 'Wallet' } } }),
        describe: ({ t, format }) => ({
          title: t(`activity.${activity.kind}.title`),
          body: t(`activity.${activity.kind}.body`, {
            name,
            amount: format.dinars(activity.amountIqd),
          }),
        }),
      };
    case 'debt': {
      const { keeperId, pageId, event, amountIqd } = activity;
      return {
        icon: 'book',
        route: { name: 'DebtPage', params: { keeperId, pageId } },
        describe: ({ t, format }) => ({
          title: t('debts.book'),
          body: t(`debts.told.${event}`, { name, amount: format.dinars(amountIqd) }),
        }),
      };
    }
    case 'sulfa': {
      const { sulfaId, event, amountIqd } = activity;
      return {
        icon: 'sync',
        route: { name: 'Sulfa', params: { sulfaId } },
        describe: ({ t, format }) => ({
          title: t('sulfa.name'),
          body: t(`sulfa.told.${event}`, { name, amount: format.dinars(amountIqd) }),
        }),
      };
    }
    case 'coAuthorAccepted':
    case 'coAuthorDeclined':
    case 'coAuthorInvite':
    case 'tag':
      return {
        icon: activity.kind === 'tag' ? 'pricetag' : 'people',
        route: routeOfPiece({ kind: 'post', id: activity.postId }),
        describe: ({ t }) => ({
          title: t(`posts.news.${activity.kind}.title`),
          body: t(`posts.news.${activity.kind}.body`, { name }),
        }),
      };
    case 'follow':
    case 'unsupported':
      return {
        icon: activity.kind === 'follow' ? 'person-add' : 'arrow-up-circle',
        route: { name: 'Person', params: { userId: activity.actorId } },
        describe: ({ t }) => ({
          title: t(activity.kind === 'follow' ? 'activity.newFollower' : 'refusals.unsupported'),
          body: name,
        }),
      };
    case 'followAccepted':
      return {
        icon: 'checkmark',
        route: { name: 'Person', params: { userId: activity.actorId } },
        describe: ({ t }) => ({ title: t('activity.followAccepted'), body: name }),
      };
    case 'followRequest':
      return {
        icon: 'person-add',
        route: { name: 'FollowList', params: { side: 'requests' } },
        describe: ({ t }) => ({ title: t('activity.followRequest'), body: name }),
      };
    case 'appealGranted':
    case 'appealRefused':
    case 'contentRemoved':
    case 'reportActioned':
    case 'reportDismissed':
    case 'suspended':
      return {
        icon: 'shield-checkmark',
        route: {
          name: activity.kind.startsWith('report') ? 'Activity' : 'Sanctions',
          params: undefined,
        },
        describe: (locale) => ({
          title: locale.t(`sanctions.told.${activity.kind}.title`),
          body: locale.t(`sanctions.told.${activity.kind}.body`, {
            reason: 'reason' in activity ? describeReason(activity.reason, locale) : '',
          }),
        }),
      };
    case 'like':
      return {
        icon: 'heart',
        route: routeOfPiece(activity.piece),
        describe: ({ t }) => ({
          title: t(`engagement.liked.${activity.piece.kind}`),
          body: t('engagement.from', { name }),
        }),
      };
    case 'comment':
    case 'mention':
    case 'reply':
      return {
        icon: 'chatbubble',
        route: routeOfPiece(activity.piece),
        describe: ({ t }) => ({
          title: t(
            activity.kind === 'comment'
              ? `engagement.commented.${activity.piece.kind}`
              : `engagement.told.${activity.kind}`,
          ),
          body: t('engagement.said', { name, text: isolate(activity.text) }),
        }),
      };
  }
}
