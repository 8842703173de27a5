import type { FocusManager } from '../../ports';
import {
  findFocusTarget,
  getFocusPosition,
  isTextField,
  isVisible,
  listControls,
  type FocusPosition,
} from './focus-position';
import { enableRadioGroupKeys } from './radio-group-keys';

const DIALOG_SELECTOR = '[aria-modal="true"]';
const CONTENT_SELECTOR = `main, ${DIALOG_SELECTOR}`;

/** The last focus in each scope: a dialog, or a screen, which its title stands for. */
let positionByScope = new WeakMap<HTMLElement, FocusPosition>();

function findTopDialog(): HTMLElement | undefined {
  return Array.from(document.querySelectorAll<HTMLElement>(DIALOG_SELECTOR)).at(-1);
}

function findCurrentScope(): HTMLElement | undefined {
  return findTopDialog() ?? Array.from(document.querySelectorAll('h1')).find(isVisible);
}

function recordPosition(element: HTMLElement): void {
  // A menu link opens its screen afresh, whereas Back returns to where the user was.
  if (element.closest('nav')) positionByScope = new WeakMap();
  const root = element.closest(CONTENT_SELECTOR);
  const scope = root && findCurrentScope();
  if (scope) positionByScope.set(scope, getFocusPosition(element, root));
}

function focusTitle(title: HTMLElement): void {
  title.tabIndex = -1;
  // A title is not a control, so it gets no focus ring.
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}

/** Does nothing while the focus is in the screen or dialog that shows. */
function restoreFocus(): void {
  const { activeElement } = document;
  const scope = findCurrentScope();
  if (!scope || (activeElement?.closest(CONTENT_SELECTOR) && isVisible(activeElement))) return;

  const position = positionByScope.get(scope);
  const target = position && findFocusTarget(position);
  if (target) target.focus({ preventScroll: true });
  else focusTitle(scope.querySelector('h2') ?? scope);
}

/** `previousElement` had the focus before the backdrop, and is undefined if the dialog just opened. */
function findDialogTarget(dialog: HTMLElement, previousElement?: Element): HTMLElement | undefined {
  const controls = listControls(dialog);
  const [closeButton, firstControl] = controls;
  if (previousElement) return previousElement === closeButton ? controls.at(-1) : closeButton;
  // On a touch screen, the on-screen keyboard would cover the dialog.
  const hasMouse = matchMedia('(pointer: fine)').matches;
  return hasMouse && firstControl && isTextField(firstControl) ? firstControl : undefined;
}

function focusDialog(): void {
  const dialog = findTopDialog();
  if (!dialog) return;
  const backdrop = document.activeElement;
  const target = findDialogTarget(dialog, positionByScope.get(dialog)?.element);
  // The modal's focus trap is still running, and may move the focus on by itself.
  queueMicrotask(() => {
    if (document.activeElement === backdrop) target?.focus({ preventScroll: isTextField(target) });
  });
}

export function createFocusManager(): FocusManager {
  // A browser sends no event when the focused element is removed, but its size changes to 0.
  const removalObserver = new ResizeObserver((entries) => {
    const wasRemoved = entries.some(({ target }) => !target.isConnected);
    if (wasRemoved && document.activeElement === document.body) restoreFocus();
  });
  document.addEventListener('focusin', ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    recordPosition(target);
    removalObserver.disconnect();
    // Observing from within the observer's own callback would raise a "loop" error.
    requestAnimationFrame(() => removalObserver.observe(target));
  });
  // A control also loses the focus when it is disabled, as a room is when someone else books it.
  document.addEventListener('focusout', ({ target }) => {
    if (target instanceof Element && target.matches(':disabled')) setTimeout(restoreFocus);
  });
  enableRadioGroupKeys();

  // Moving the focus forces a layout and a render, so it waits until the screen has been painted.
  return { focusScreen: () => requestAnimationFrame(() => setTimeout(restoreFocus)), focusDialog };
}
