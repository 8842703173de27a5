const CONTROL_SELECTOR = 'a[href], button, input, select, textarea, [tabindex="0"]';
const DISABLED_SELECTOR = ':disabled, [aria-disabled="true"]';
const TEXT_FIELD_SELECTOR = 'textarea, input:not([type="date"], [type="time"])';

/** Where the focus was, in a form that stays usable after `element` is removed. */
export interface FocusPosition {
  element: HTMLElement;
  /** From the element's parent outward. `childIndex` is that of the child that held the element. */
  ancestors: { ancestor: HTMLElement; childIndex: number }[];
}

export function isVisible(element: Element): boolean {
  return element.checkVisibility({ visibilityProperty: true });
}

function canTakeFocus(element: HTMLElement): boolean {
  return isVisible(element) && !element.matches(DISABLED_SELECTOR);
}

export function isTextField(element: Element): boolean {
  return element.matches(TEXT_FIELD_SELECTOR);
}

export function listControls(container: Element): HTMLElement[] {
  return Array.from(container.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)).filter(canTakeFocus);
}

export function getFocusPosition(element: HTMLElement, root: Element): FocusPosition {
  const ancestors: FocusPosition['ancestors'] = [];
  for (let child = element; child !== root && child.parentElement; child = child.parentElement) {
    const ancestor = child.parentElement;
    ancestors.push({ ancestor, childIndex: Array.from(ancestor.children).indexOf(child) });
  }
  return { element, ancestors };
}

/** The position's own element, or else the nearest control after it, or else before it. */
export function findFocusTarget({ element, ancestors }: FocusPosition): HTMLElement | undefined {
  if (canTakeFocus(element)) return element;
  for (const { ancestor, childIndex } of ancestors) {
    // A text field would open the on-screen keyboard.
    const controls = listControls(ancestor).filter((control) => !isTextField(control));
    const laterChildren = Array.from(ancestor.children).slice(childIndex);
    const target =
      controls.find((control) => laterChildren.some((child) => child.contains(control))) ??
      controls.at(-1);
    if (target) return target;
  }
  return undefined;
}
