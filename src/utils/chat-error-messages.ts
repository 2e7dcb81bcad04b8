import type { ChatErrorCode } from '@/core/chat/error-codes';
import { CHAT_LIMITS } from '@/core/chat/limits';

const { maxBlockedUserCount, maxChatCount, maxMemberCount, maxVideoByteCount } = CHAT_LIMITS;

export const CHAT_ERROR_MESSAGES: Record<ChatErrorCode, string> = {
  invalidInput: 'That wasn’t accepted. Check what you entered and try again.',
  sessionExpired: 'You’ve been signed out. Sign in again to continue.',
  accountDisabled: 'This account has been suspended.',
  emailUnverified: 'Confirm your email address first.',
  emailNotSent: 'The email couldn’t be sent. Check the address and try again.',
  emailInUse: 'That email already has an account. Sign in, or use a code by email.',
  wrongCredentials: 'That email and password don’t match.',
  weakPassword: 'That password is too easy to guess. Choose a stronger one.',
  codeIncorrect: 'That code isn’t right. Use the one in the newest email.',
  codeExpired: 'That code no longer works. Ask for a new one.',
  rateLimited: 'Too many tries. Try again in an hour.',
  handleRequired: 'Choose a handle first.',
  handleTaken: 'That handle is taken. Try another.',
  handleAlreadySet: 'This account already has a handle.',
  userNotFound: 'Couldn’t find anyone with that handle. Check the spelling.',
  notMember: 'You’re no longer in this chat.',
  notOwner: 'Only the chat’s owner can do that.',
  notSender: 'Only the person who sent a video can delete it.',
  idConflict: 'That couldn’t be created. Cancel and start again.',
  videoNotFound: 'This video is no longer available.',
  memberLimitReached: `A chat can have up to ${maxMemberCount} people.`,
  chatLimitReached: `One person can be in up to ${maxChatCount} chats.`,
  blockLimitReached: `You can block up to ${maxBlockedUserCount} people. Unblock someone first.`,
  chatUnreachable: 'Can’t reach Beatlock right now. Check your connection and try again.',
  chatTimeout: 'That took too long. Check your connection and try again.',
  uploadFailed: 'The video couldn’t be uploaded.',
  videoTooLarge: `Videos up to ${maxVideoByteCount / 1e9} GB can be sent. Export a smaller one.`,
};

export const HANDLE_FORMAT_MESSAGE = `A handle has ${CHAT_LIMITS.handleLength.min} to ${CHAT_LIMITS.handleLength.max} letters (a–z), numbers, dots or underscores, and starts with a letter or number.`;
