import { memo, useCallback, useLayoutEffect, useRef, type FunctionComponent } from 'react';

/**
 * Like `memo`, but a new `onPress` alone does not render it again. A form renders at every keystroke, and its
 * ripples are the costliest thing in it.
 */
export function memoPressable<Props extends { onPress: () => unknown }>(component: FunctionComponent<Props>) {
  const Memoised = memo(component);
  return function MemoPressable(props: Props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const onPress = useCallback(() => latest.current(), []);
    return <Memoised {...props} onPress={onPress} />;
  };
}
