import type { HelpRequestFields } from '@lintel/core/contract/help';
import type { Unsubscribe } from '../ports';
import { createUserStore } from '../stores/user-stores';
import { reportUnexpectedError } from '../utils/errors';
import { startDraftCleanup } from './draft-cleanup';
import { deleteLocalFile, type LocalFile } from './files';

/** What was entered in the help form and not sent. */
export type HelpDraft = Record<keyof HelpRequestFields, string> & { photos: LocalFile[] };

const useDraftStore = createUserStore<{ drafts: { buildingId: string; values: HelpDraft }[] }>(
  'help-drafts',
  { drafts: [] },
);

export function findHelpDraft(buildingId: string): HelpDraft | undefined {
  return useDraftStore.getState().drafts.find((draft) => draft.buildingId === buildingId)?.values;
}

/** Null removes the draft and leaves its photos to the caller. */
export function setHelpDraft(buildingId: string, values: HelpDraft | null): void {
  useDraftStore.setState(({ drafts }) => {
    const others = drafts.filter((draft) => draft.buildingId !== buildingId);
    return { drafts: values ? [...others, { buildingId, values }] : others };
  });
}

export function discardHelpDraft(buildingId: string): void {
  const photos = findHelpDraft(buildingId)?.photos ?? [];
  setHelpDraft(buildingId, null);
  for (const photo of photos) deleteLocalFile(photo).catch(reportUnexpectedError);
}

export function startHelpDraftService(): Unsubscribe {
  return startDraftCleanup(useDraftStore);
}
