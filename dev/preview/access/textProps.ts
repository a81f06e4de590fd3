import { Text, TextInput, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

/**
 * The props of the `Text` or `TextInput` that drew an element. react-native-web keeps those about
 * scaling out of the DOM, so they are read from React's tree, as its developer tools do.
 */
export function textPropsOf(element: Element): TextProps | null {
  const [, own] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let fiber = (own as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return null;
}
