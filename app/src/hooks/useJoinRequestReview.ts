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
  const review = useAction(
    async (decision: { userIds: string[]; status: 'active' | 'removed' }) => {
      const count = await reviewJoinRequests({ buildingId, ...decision });
      setIdsToReject([]);
      onReviewed(decision.userIds);
      if (count > 0) {
        showToast(
          t(decision.status === 'active' ? 'members.approve.done' : 'members.reject.done', {
            count,
          }),
        );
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
    isPending: review.isPending,
  };
}
