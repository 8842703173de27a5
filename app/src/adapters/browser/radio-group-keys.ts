// React Native for Web gives each radio a tab stop and ignores the arrow keys. Like a group of
// native radio buttons, a group here has one tab stop, and the arrow keys move its selection.

const GROUP_SELECTOR = '[role="radiogroup"]';
const RADIO_SELECTOR = '[role="radio"]:not([aria-disabled="true"])';

const INDEX_STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function listRadios(group: Element): HTMLElement[] {
  return Array.from(group.querySelectorAll<HTMLElement>(RADIO_SELECTOR));
}

function assignTabStop(group: Element): void {
  const radios = listRadios(group);
  const tabStop =
    radios.find((radio) => radio === document.activeElement) ??
    radios.find((radio) => radio.getAttribute('aria-checked') === 'true') ??
    radios[0];
  for (const radio of radios) radio.tabIndex = radio === tabStop ? 0 : -1;
}

function selectAdjacentRadio(event: KeyboardEvent): void {
  const indexStep = INDEX_STEP_BY_KEY[event.key];
  const group = document.activeElement?.closest(GROUP_SELECTOR);
  if (!indexStep || !group || event.altKey || event.ctrlKey || event.metaKey) return;

  event.preventDefault();
  const radios = listRadios(group);
  const focusedIndex = radios.findIndex((radio) => radio === document.activeElement);
  const adjacentRadio = radios.at((focusedIndex + indexStep) % radios.length);
  adjacentRadio?.focus();
  adjacentRadio?.click();
}

export function enableRadioGroupKeys(): void {
  // In the capture phase, because text fields stop the propagation of their key events.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Tab') document.querySelectorAll(GROUP_SELECTOR).forEach(assignTabStop);
      else selectAdjacentRadio(event);
    },
    { capture: true },
  );
}
