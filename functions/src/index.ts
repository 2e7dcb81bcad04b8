export { deleteAccount, reserveHandle } from './accounts';
export { createChat, inviteByHandle, leaveChat, removeMember } from './chats';
export { deleteSharedCopy, listCopies, listSentVideos, registerSharedCopy } from './copies';
export { blockUser, reportSharedCopy, unblockUser } from './moderation';
export { requestSignInCode, verifySignInCode } from './sign-in';
