// Every action's handler. The type fails when a contract has none.
import { cancelPinReset } from './account/cancelPinReset';
import { changePin } from './account/changePin';
import { checkSession } from './account/checkSession';
import { checkUsername } from './account/checkUsername';
import { createPin } from './account/createPin';
import { createProfile } from './account/createProfile';
import { endOtherSessions } from './account/endOtherSessions';
import { endSession } from './account/endSession';
import { recordUse } from './account/recordUse';
import { rejectSignIn } from './account/rejectSignIn';
import { removeAddress } from './account/removeAddress';
import { requestCode } from './account/requestCode';
import { resetPin } from './account/resetPin';
import { addAddress, changeAddress } from './account/setAddress';
import { setGovernorate } from './account/setGovernorate';
import { setTwoFactor } from './account/setTwoFactor';
import { signOut } from './account/signOut';
import { suggestUsername } from './account/suggestUsername';
import { undoPin } from './account/undoPin';
import { updateProfile } from './account/updateProfile';
import { verifyCode } from './account/verifyCode';
import { markActivitySeen } from './activity/markActivitySeen';
import { getIceServers } from './calls/getIceServers';
import { recordCall } from './calls/recordCall';
import { editMessage } from './chats/editMessage';
import { pinMessage } from './chats/pinMessage';
import { setReadReceipts } from './chats/setReadReceipts';
import { setTimer } from './chats/setTimer';
import { startDirect } from './chats/startDirect';
import { tellTime } from './chats/tellTime';
import { addContacts } from './contacts/addContacts';
import { setBlocked } from './contacts/setBlocked';
import { setContact } from './contacts/setContact';
import { setPrivate } from './contacts/setPrivate';
import { cancelDeletion } from './deletion/cancelDeletion';
import { requestDeletion } from './deletion/requestDeletion';
import { addComment } from './engagement/addComment';
import { setCommentLiked } from './engagement/commentLikes';
import { deleteComment } from './engagement/deleteComment';
import { listComments } from './engagement/listComments';
import { pinComment } from './engagement/pinComment';
import { previewPiece } from './engagement/previewPiece';
import { setSaved } from './engagement/saves';
import { setCommentsOff } from './engagement/setCommentsOff';
import { setLiked } from './engagement/setLiked';
import { addMembers } from './groups/addMembers';
import { changeMember } from './groups/changeMember';
import { createGroup } from './groups/createGroup';
import { deleteMessages } from './groups/deleteMessages';
import { editGroup } from './groups/editGroup';
import { findChannels } from './groups/findChannels';
import { joinGroup } from './groups/joinGroup';
import { leaveGroup } from './groups/leaveGroup';
import { listCommon } from './groups/listCommon';
import { previewInvite } from './groups/previewInvite';
import { readChannel } from './groups/readChannel';
import { resetInvite } from './groups/resetInvite';
import { setWhoWrites } from './groups/setWhoWrites';
import { suggestChannels } from './groups/suggestChannels';
import { discard } from './media/discard';
import { finishUpload } from './media/finishUpload';
import { resumeUpload } from './media/resumeUpload';
import { startUpload } from './media/startUpload';
import { attach } from './mediaAccess/attach';
import { getDownloadUrls } from './mediaAccess/getDownloadUrls';
import { decideAppeal } from './moderation/decideAppeal';
import { decideCase } from './moderation/decideCase';
import { getRecord } from './moderation/getRecord';
import { liftSuspension } from './moderation/liftSuspension';
import { listSuspended } from './moderation/listSuspended';
import { report } from './moderation/report';
import { appealSanction, listSanctions } from './moderation/sanctions';
import { searchCases } from './moderation/searchCases';
import { moneyHandlers } from './moneyHandlers';
import { countProfile } from './people/countProfile';
import { find } from './people/find';
import { acceptFollower, removeFollower } from './people/followers';
import { listFollows } from './people/listFollows';
import { matchNumbers } from './people/matchNumbers';
import { setFollowed } from './people/setFollowed';
import type { Handlers } from './platform/handler';
import { acceptPost } from './posts/acceptPost';
import { checkNamed } from './posts/checkNamed';
import { deletePost } from './posts/deletePost';
import { editPostCaption } from './posts/editPostCaption';
import { getPost } from './posts/getPost';
import { inviteCoAuthor } from './posts/inviteCoAuthor';
import { listPosts } from './posts/listPosts';
import { publishPost } from './posts/publishPost';
import { untiePost } from './posts/untiePost';
import { editReelCaption, setAllowsExport } from './reels/changeReel';
import { deleteReel } from './reels/deleteReel';
import { exportReel } from './reels/exportReel';
import { getInsights } from './reels/getInsights';
import { listReels } from './reels/listReels';
import { listUnfinished } from './reels/listUnfinished';
import { publishReel } from './reels/publishReel';
import { recordWatches } from './reels/recordWatches';
import { search } from './reels/search';
import { setHidden } from './reels/setHidden';
import { countViewers } from './statuses/countViewers';
import { deleteStatus } from './statuses/deleteStatus';
import { flattenStatus } from './statuses/flattenStatus';
import { publishStatus } from './statuses/publishStatus';
import { setCloseFriend } from './statuses/setCloseFriend';
import { setStatusAudience } from './statuses/setStatusAudience';
import { setStatusMuted } from './statuses/setStatusMuted';

export const handlers: Handlers = {
  ...moneyHandlers,

  requestCode,
  verifyCode,

  'account.addAddress': addAddress,
  'account.cancelDeletion': cancelDeletion,
  'account.cancelPinReset': cancelPinReset,
  'account.changeAddress': changeAddress,
  'account.changePin': changePin,
  'account.checkSession': checkSession,
  'account.checkUsername': checkUsername,
  'account.suggestUsername': suggestUsername,
  'account.createPin': createPin,
  'account.createProfile': createProfile,
  'account.endOtherSessions': endOtherSessions,
  'account.endSession': endSession,
  'account.markActivitySeen': markActivitySeen,
  'account.recordUse': recordUse,
  'account.rejectSignIn': rejectSignIn,
  'account.removeAddress': removeAddress,
  'account.requestDeletion': requestDeletion,
  'account.resetPin': resetPin,
  'account.setGovernorate': setGovernorate,
  'account.setTwoFactor': setTwoFactor,
  'account.signOut': signOut,
  'account.undoPin': undoPin,
  'account.updateProfile': updateProfile,

  'calls.getIceServers': getIceServers,
  'calls.record': recordCall,

  'chats.editMessage': editMessage,
  'chats.pinMessage': pinMessage,
  'chats.setReadReceipts': setReadReceipts,
  'chats.setTimer': setTimer,
  'chats.startDirect': startDirect,
  'chats.tellTime': tellTime,

  'engagement.addComment': addComment,
  'engagement.deleteComment': deleteComment,
  'engagement.listComments': listComments,
  'engagement.pinComment': pinComment,
  'engagement.preview': previewPiece,
  'engagement.setCommentLiked': setCommentLiked,
  'engagement.setCommentsOff': setCommentsOff,
  'engagement.setLiked': setLiked,
  'engagement.setSaved': setSaved,

  'groups.add': addMembers,
  'groups.changeMember': changeMember,
  'groups.create': createGroup,
  'groups.deleteMessages': deleteMessages,
  'groups.edit': editGroup,
  'groups.listCommon': listCommon,
  'groups.readChannel': readChannel,
  'groups.setWhoWrites': setWhoWrites,
  'groups.suggestChannels': suggestChannels,
  'groups.findChannels': findChannels,
  'groups.join': joinGroup,
  'groups.leave': leaveGroup,
  'groups.previewInvite': previewInvite,
  'groups.resetInvite': resetInvite,

  finishUpload,
  'media.attach': attach,
  'media.discard': discard,
  'media.getDownloadUrls': getDownloadUrls,
  'media.resumeUpload': resumeUpload,
  'media.startUpload': startUpload,

  'moderation.appeal': appealSanction,
  'moderation.decide': decideCase,
  'moderation.decideAppeal': decideAppeal,
  'moderation.getRecord': getRecord,
  'moderation.lift': liftSuspension,
  'moderation.listSanctions': listSanctions,
  'moderation.listSuspended': listSuspended,
  'moderation.report': report,
  'moderation.searchCases': searchCases,

  'people.acceptFollower': acceptFollower,
  'people.count': countProfile,
  'people.find': find,
  'people.listFollows': listFollows,
  'people.matchNumbers': matchNumbers,
  'people.removeFollower': removeFollower,
  'people.setBlocked': setBlocked,
  'people.addContacts': addContacts,
  'people.setContact': setContact,
  'people.setFollowed': setFollowed,
  'people.setPrivate': setPrivate,

  'posts.accept': acceptPost,
  'posts.checkNamed': checkNamed,
  'posts.delete': deletePost,
  'posts.editCaption': editPostCaption,
  'posts.get': getPost,
  'posts.invite': inviteCoAuthor,
  'posts.list': listPosts,
  'posts.publish': publishPost,
  'posts.untie': untiePost,

  flattenStatus,
  'statuses.countViewers': countViewers,
  'statuses.delete': deleteStatus,
  'statuses.publish': publishStatus,
  'statuses.setAudience': setStatusAudience,
  'statuses.setCloseFriend': setCloseFriend,
  'statuses.setMuted': setStatusMuted,

  publishReel,
  'reels.delete': deleteReel,
  'reels.editCaption': editReelCaption,
  'reels.export': exportReel,
  'reels.getInsights': getInsights,
  'reels.list': listReels,
  'reels.listUnfinished': listUnfinished,
  'reels.recordWatches': recordWatches,
  'reels.search': search,
  'reels.setAllowsExport': setAllowsExport,
  'reels.setHidden': setHidden,
};
