import { Dimensions, StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { textPropsOf } from './textProps';

/** The phone's Text Size setting, as React Native's `fontScale`. */
export const textSize = createStore<{ scale: number }>()(
  persist(() => ({ scale: 1 }), { name: 'textSize' }),
);

const TEXTS = '[dir], [dir] span, input, textarea';
const SHRINK_STEP = 0.96;
const SMALLEST_SCALE = 0.2;

/** As iOS does: size and leading grow up to the text's limit, and shrink if it asks to fit. */
function resize(element: HTMLElement): void {
  const props = textPropsOf(element);
  if (!props) return;
  let scale = Math.min(textSize.getState().scale, props.maxFontSizeMultiplier || Infinity);
  if (scale === 1 && !props.adjustsFontSizeToFit && !('scaled' in element.dataset)) return;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {});
  if (fontSize === undefined) return;

  element.dataset.scaled = '';
  element.style.setProperty('--size', `${fontSize}px`);
  element.style.setProperty('--leading', lineHeight ? `${lineHeight * scale}px` : 'normal');
  do {
    element.style.setProperty('--scale', String(scale));
    scale *= SHRINK_STEP;
  } while (
    props.adjustsFontSizeToFit &&
    element.scrollWidth > element.clientWidth &&
    scale > SMALLEST_SCALE
  );
}

function resizeWithin(node: Node): void {
  const element = node instanceof HTMLElement ? node : node.parentElement;
  if (element) [element, ...element.querySelectorAll<HTMLElement>(TEXTS)].forEach(resize);
}

/** Dynamic Type, which react-native-web lacks. Call it before the app mounts. */
export function followTextSize(): void {
  const apply = (): void => {
    const { scale } = textSize.getState();
    Dimensions.get('window').fontScale = scale;
    document.body.style.setProperty('--text-size', String(scale));
    resizeWithin(document.body);
  };
  apply();
  // Each resize resets `fontScale`. This listener is the first, so the app's see the right one.
  Dimensions.addEventListener('change', apply);
  document.fonts.addEventListener('loadingdone', apply);
  textSize.subscribe(() => visualViewport?.dispatchEvent(new Event('resize')));

  new MutationObserver(changes => {
    for (const { type, target, addedNodes } of changes) {
      (type === 'childList' ? [...addedNodes] : [target]).forEach(resizeWithin);
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}
