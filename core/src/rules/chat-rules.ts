import type { Role } from '../contract/members';

export const MAX_MESSAGE_LENGTH = 2000;

export const CONVERSATION_TYPES = ['building', 'direct'] as const;
export type ConversationType = (typeof CONVERSATION_TYPES)[number];

export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const SEND_RESTRICTIONS = ['recipient_blocked', 'recipient_unavailable', 'muted'] as const;
export type SendRestriction = (typeof SEND_RESTRICTIONS)[number];

export interface SenderState {
  type: ConversationType;
  isMuted: boolean;
  hasBlockedPeer: boolean;
  isBlockedByPeer: boolean;
  isPeerActive: boolean;
}

/** Being blocked is reported like a peer who has left, so that the code does not disclose it. */
export function getSendRestriction(sender: SenderState): SendRestriction | null {
  if (sender.type === 'direct') {
    if (!sender.isPeerActive) return 'recipient_unavailable';
    if (sender.hasBlockedPeer) return 'recipient_blocked';
    if (sender.isBlockedByPeer) return 'recipient_unavailable';
  }
  return sender.isMuted ? 'muted' : null;
}

/** Within a conversation that the member can read. Managers can also delete a reported message. */
export function canDeleteMessage(
  member: { userId: string; role: Role },
  senderId: string | null,
  type: ConversationType,
): boolean {
  return senderId === member.userId || (member.role === 'manager' && type === 'building');
}
