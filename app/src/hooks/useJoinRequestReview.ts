import type { Member } from '@lintel/core/contract/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewJoinRequests } from '../services/members';
import { showToast } from '../stores/toast';
import { useAction } from './useAction';

interface JoinRequestReview {
  /** Only members that are still listed stay selected. */
  selectedIds: string[];
  setSelectedIds(userIds: string[]): void;
  /** The users whose rejection awaits confirmation. */
  idsToReject: string[];
  setIdsToReject(userIds: string[]): void;
  approveUsers(userIds: string[]): void;
  confirmRejection(): void;
  /** The values for a text that names one user, or counts several. */
  describeUsers(userIds: string[]): { count: number; name: string };
  isPending: boolean;
}

export function useJoinRequestReview(
  buildingId: string,
  listedMembers: Member[],
  onReviewed: (userIds: string[]) => void,
): JoinRequestReview {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [idsToReject, setIdsToReject] = useState<string[]>([]);

  function describeUsers(userIds: string[]): { count: number; name: string } {
    const member = listedMembers.find(({ userId }) => userId === userIds[0]);
    return { count: userIds.length, name: member?.displayName || (member?.email ?? '') };
  }

  const review = useAction(
    async (decision: { userIds: string[]; status: 'active' | 'removed' }) => {
      const reviewedIds = await reviewJoinRequests({ buildingId, ...decision });
      setIdsToReject([]);
      onReviewed(decision.userIds);
      if (reviewedIds.length > 0) {
        const action = decision.status === 'active' ? 'approve' : 'reject';
        showToast(t(`members.${action}.done`, describeUsers(reviewedIds)));
      }
    },
  );

  return {
    selectedIds: listedMembers
      .map(({ userId }) => userId)
      .filter((userId) => checkedIds.includes(userId)),
    setSelectedIds: setCheckedIds,
    idsToReject,
    setIdsToReject,
    approveUsers: (userIds) => review.run({ userIds, status: 'active' }),
    confirmRejection: () => review.run({ userIds: idsToReject, status: 'removed' }),
    describeUsers,
    isPending: review.isPending,
  };
}
